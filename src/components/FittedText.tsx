import type { ComponentProps } from 'react';

import { Text } from './Text';

/** Text for a narrow column. It wraps between words, and shrinks a word that is too long. */
export function FittedText(props: ComponentProps<typeof Text> & { children: string }) {
  return (
    <Text
      maxFontSizeMultiplier={1.3}
      numberOfLines={props.children.split(' ').length}
      adjustsFontSizeToFit
      {...props}
    />
  );
}
