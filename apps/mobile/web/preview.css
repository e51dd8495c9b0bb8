@font-face {
  font-family: 'Poppins-Regular';
  src: url('../src/assets/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: 'Poppins-Medium';
  src: url('../src/assets/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: 'Poppins-SemiBold';
  src: url('../src/assets/fonts/Poppins-SemiBold.ttf');
}

@font-face {
  font-family: 'Poppins-Bold';
  src: url('../src/assets/fonts/Poppins-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #0a0e1a;
}

#root {
  display: flex;
}

/* A phone has no scrollbars, and a field draws its own focus ring. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A browser scrolls even hidden overflow to reach a focused field, which would lift a sheet off the bottom. */
[role='dialog'],
[role='dialog'] > * {
  overflow: clip !important;
}
