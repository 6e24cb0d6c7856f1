@import 'tailwindcss';
@import 'uniwind';
@import 'heroui-native/styles';

@source './src';

@theme {
  --font-normal: 'Inter_400Regular';
  --font-medium: 'Inter_500Medium';
  --font-semibold: 'Inter_600SemiBold';
  --font-bold: 'Inter_700Bold';
}

@layer theme {
  :root {
    @variant light {
      --background: #f4f4f5;
      --foreground: #18181b;
      --surface: #ffffff;
      --surface-secondary: #ececef;
      --overlay: #ffffff;
      --backdrop: rgba(0, 0, 0, 0.5);
      --default: #ececef;
      --segment: #ffffff;
      --muted: #62626b;
      --border: #dcdce1;
      --separator: #dcdce1;
      --accent: #0f766e;
      --accent-foreground: #ffffff;
      --danger: #c81e1e;
      --danger-foreground: #ffffff;
      --warning: #a14a08;
      --warning-foreground: #ffffff;
      --accent-tint: #e2f1ef;
      --danger-tint: #fbe9e9;
      --warning-tint: #faeedd;
      --surface-shadow: 0 0 0 0 transparent inset;
      --field-shadow: 0 0 0 0 transparent inset;
      --compound-violet: #7c5ce8;
      --compound-blue: #1f7fe0;
      --compound-pink: #d9458f;
      --compound-orange: #dd5f12;
      --compound-green: #23934a;
      --compound-yellow: #ab8400;
      --compound-cyan: #0b93ad;
      --compound-slate: #64748b;
    }

    @variant dark {
      --background: #060607;
      --foreground: #fafafa;
      --surface: #18181b;
      --surface-secondary: #27272b;
      --overlay: #18181b;
      --backdrop: rgba(0, 0, 0, 0.65);
      --default: #27272b;
      --segment: #46464d;
      --muted: #a1a1aa;
      --border: #34343a;
      --separator: #34343a;
      --accent: #2dd4bf;
      --accent-foreground: #042f2e;
      --danger: #f87171;
      --danger-foreground: #2a0707;
      --warning: #fbbf24;
      --warning-foreground: #2a1a02;
      --accent-tint: #1a3332;
      --danger-tint: #392326;
      --warning-tint: #38301c;
      --surface-shadow: 0 0 0 0 transparent inset;
      --field-shadow: 0 0 0 0 transparent inset;
      --compound-violet: #9d8bfa;
      --compound-blue: #4aa8f5;
      --compound-pink: #f07fbe;
      --compound-orange: #fb923c;
      --compound-green: #5fd17c;
      --compound-yellow: #ecd04b;
      --compound-cyan: #5fdcf2;
      --compound-slate: #a3b1c6;
    }
  }
}

@theme inline static {
  --color-accent-tint: var(--accent-tint);
  --color-danger-tint: var(--danger-tint);
  --color-warning-tint: var(--warning-tint);
  --color-compound-violet: var(--compound-violet);
  --color-compound-blue: var(--compound-blue);
  --color-compound-pink: var(--compound-pink);
  --color-compound-orange: var(--compound-orange);
  --color-compound-green: var(--compound-green);
  --color-compound-yellow: var(--compound-yellow);
  --color-compound-cyan: var(--compound-cyan);
  --color-compound-slate: var(--compound-slate);
}
