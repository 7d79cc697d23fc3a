@font-face {
  font-family: 'IBMPlexSansArabic-Regular';
  src: url('../../assets/fonts/IBMPlexSansArabic-Regular.ttf');
}
@font-face {
  font-family: 'IBMPlexSansArabic-Medium';
  src: url('../../assets/fonts/IBMPlexSansArabic-Medium.ttf');
}
@font-face {
  font-family: 'IBMPlexSansArabic-Bold';
  src: url('../../assets/fonts/IBMPlexSansArabic-Bold.ttf');
}

body {
  display: flex;
  flex-direction: column;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
}

#app {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* A browser scrolls a hidden overflow to reveal the focus, which would displace an opening sheet. */
[aria-modal] [style*='overflow: hidden'] {
  overflow: clip !important;
}
