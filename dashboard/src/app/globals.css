@import 'tailwindcss' source('..');

/* `static` emits unused tokens too: maps and charts read them as var(--color-*). */
@theme static {
  --font-sans: 'Poppins', system-ui, sans-serif;

  --text-xs: 0.75rem;
  --text-xs--line-height: 1.125rem;
  --text-sm: 0.875rem;
  --text-base: 0.9375rem;
  --text-lg: 1.1875rem;

  --radius-control: 10px;
  --radius-card: 12px;

  --shadow-card: 0 1px 2px rgb(15 23 42 / 0.05);
  --shadow-floating: 0 8px 24px rgb(15 23 42 / 0.16);

  --color-background: #f8fafc;
  --color-surface: #ffffff;
  --color-subtle: #edf1f7;
  --color-border: #e2e8f0;
  --color-border-strong: #8593a8;
  --color-foreground: #0f172a;
  --color-muted: #475569;
  --color-header: #1e3a8a;

  --color-primary: #2563eb;
  --color-primary-text: #1d4ed8;
  --color-primary-tint: #dbeafe;
  --color-success: #047857;
  --color-success-text: #047857;
  --color-success-tint: #d1fae5;
  --color-warning: #c2410c;
  --color-warning-text: #9a3412;
  --color-warning-tint: #ffedd5;
  --color-danger: #b91c1c;
  --color-danger-text: #b91c1c;
  --color-danger-tint: #fee2e2;

  --color-map-background: #eef2f6;
  --color-map-site: #2563eb;
  --color-map-restricted: #dc2626;
  --color-map-patrol-area: #0d9488;
}

@layer base {
  :root {
    color-scheme: light dark;

    @media (prefers-color-scheme: dark) {
      --color-background: #0b1120;
      --color-surface: #151e31;
      --color-subtle: #1f2b43;
      --color-border: #26334d;
      --color-border-strong: #64748b;
      --color-foreground: #f1f5f9;
      --color-muted: #a3b1c6;
      --color-header: #12224f;

      --color-primary-text: #93c5fd;
      --color-primary-tint: #172b57;
      --color-success-text: #6ee7b7;
      --color-success-tint: #0b3a30;
      --color-warning-text: #fdba74;
      --color-warning-tint: #43250f;
      --color-danger-text: #fca5a5;
      --color-danger-tint: #4a1519;

      --color-map-background: #101828;
      --color-map-site: #60a5fa;
      --color-map-restricted: #f87171;
      --color-map-patrol-area: #2dd4bf;
    }
  }

  * {
    @apply border-border motion-reduce:transition-none!;
  }

  body {
    @apply bg-background text-sm text-foreground antialiased;
  }

  button:not(:disabled) {
    cursor: pointer;
  }

  :focus-visible {
    @apply outline-2 outline-offset-1 outline-primary-text;
  }
}

/* The panel and rows of menus, selects and popovers. */
@utility floating-panel {
  @apply z-50 rounded-card border bg-surface shadow-floating outline-none dark:border-border-strong/60 dark:shadow-black/50;
}

@utility menu-item {
  @apply flex min-h-9 cursor-pointer items-center gap-2 rounded-lg px-2.5 py-1.5 outline-none select-none;
  @apply data-highlighted:bg-subtle data-[selected=true]:bg-subtle aria-disabled:cursor-default aria-disabled:opacity-50;
  @apply [&>svg]:size-4 [&>svg]:shrink-0;
}

@utility link {
  @apply rounded font-medium text-primary-text hover:underline;
}
