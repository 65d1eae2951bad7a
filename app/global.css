@import 'tailwindcss/theme.css' layer(theme);
@import 'tailwindcss/preflight.css' layer(base);
@import 'uniwind';
@import 'heroui-native/styles';
/* Last and in no layer, so that a utility overrides heroui-native's own classes. */
@import 'tailwindcss/utilities.css';

@source './src';

/* A phone finds a bundled font by its file's name, so each weight is a family of its own. */
@theme {
  --font-normal: 'Inter_400Regular';
  --font-medium: 'Inter_500Medium';
  --font-semibold: 'Inter_600SemiBold';
  --font-bold: 'Inter_700Bold';
}

/*
 * No one blue is both dark enough under white text and light enough on a dark card.
 * So each hue has a fill (bg-accent) and an ink for text, icons and lines (text-accent-ink).
 */
@layer theme {
  :root {
    @variant light {
      --background: #f5f5f5;
      --surface: #ffffff;
      --surface-secondary: #efeff0;
      --default: #e7e7e9;
      --foreground: #18181b;
      --muted: #62626b;
      --border: #dedee0;
      --backdrop: #00000066;
      --overlay-shadow: 0 0 0 1px #00000014, 0 8px 24px 0 #00000024;
      --accent: #0a6fdb;
      --accent-foreground: #ffffff;
      --danger: #d12d31;
      --danger-foreground: #ffffff;
      --success: #17c964;
      --warning: #f5a524;
      --color-accent-ink: #075cb8;
      --color-danger-ink: #b42024;
      --color-success-ink: #0a7038;
      --color-warning-ink: #855200;
    }

    @variant dark {
      --background: #060607;
      --surface: #18181b;
      --surface-secondary: #232325;
      --default: #27272a;
      --foreground: #fcfcfc;
      --muted: #9f9fa9;
      --border: #323237;
      --backdrop: #000000a6;
      --overlay-shadow: 0 0 0 1px #ffffff26, 0 8px 24px 0 #00000080;
      --accent: #0a6fdb;
      --accent-foreground: #ffffff;
      --danger: #d12d31;
      --danger-foreground: #ffffff;
      --success: #17c964;
      --warning: #f7b750;
      --color-accent-ink: #4aa5ff;
      --color-danger-ink: #ff7678;
      --color-success-ink: #17c964;
      --color-warning-ink: #f7b750;
    }
  }
}
