@font-face {
  font-family: MaterialIcons-Regular;
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}

/*
 * react-native-web's system font stack names Apple's font and then Segoe UI. Defining that family
 * as Inter gives Linux and Windows text metrics close to a phone's.
 */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2');
}

@font-face {
  font-family: 'Segoe UI';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
  overscroll-behavior: none;
}

body {
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', sans-serif;
  -webkit-font-smoothing: antialiased;
}

.phone-app {
  display: flex;
  flex-direction: column;
  height: 100%;
}

.phone-app * {
  scrollbar-width: none;

  /* A pinch goes to the app instead of zooming the page. */
  touch-action: pan-x pan-y;
}

/* React Navigation names a different system font stack in browsers. */
.phone-app [style*='system-ui'] {
  font-family: inherit !important;
}

/* A phone draws no focus ring around a text input. */
:is(.phone-app, [aria-modal]) :is(input, textarea) {
  outline: none;
}

/* On a phone, a multiline input grows with its text. */
.phone-app textarea {
  field-sizing: content;
}

/*
 * A page cannot define env(safe-area-inset-*), so the frame's insets are set on the element from
 * which react-native-safe-area-context reads them.
 */
[style*='safe-area-inset-top'] {
  padding: 47px 0 20px !important;
}
