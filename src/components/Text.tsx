import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

const VARIANT_CLASSES = {
  title: 'font-bold text-[32px] leading-[38px] tracking-tight',
  figure: 'font-bold text-[30px] leading-[36px] tracking-tight tabular-nums',
  headline: 'font-bold text-[22px] leading-[28px] tracking-tight',
  strong: 'font-semibold text-base leading-[22px]',
  body: 'font-normal text-base leading-[22px]',
  label: 'font-semibold text-sm',
  secondary: 'font-normal text-sm text-muted',
  caption: 'font-normal text-xs text-muted',
  overline: 'font-semibold text-[11px] leading-4 uppercase tracking-wide text-muted',
};

const TONE_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  accent: 'text-accent',
  'accent-foreground': 'text-accent-foreground',
  danger: 'text-danger',
  'danger-foreground': 'text-danger-foreground',
  warning: 'text-warning',
};

const DISPLAY_VARIANTS = ['title', 'figure', 'headline'];

export type TextTone = keyof typeof TONE_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: TextTone;
}

export function Text({ variant = 'body', tone, className, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={DISPLAY_VARIANTS.includes(variant) ? 1.4 : 2}
      className={twMerge(
        'text-foreground',
        VARIANT_CLASSES[variant],
        tone && TONE_CLASSES[tone],
        className,
      )}
      {...props}
    />
  );
}
