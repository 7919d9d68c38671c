@font-face {
  font-family: 'SourceSans3-Regular';
  src: url('../assets/fonts/SourceSans3-Regular.ttf');
}

@font-face {
  font-family: 'SourceSans3-Italic';
  src: url('../assets/fonts/SourceSans3-Italic.ttf');
}

@font-face {
  font-family: 'SourceSans3-SemiBold';
  src: url('../assets/fonts/SourceSans3-SemiBold.ttf');
}

@font-face {
  font-family: 'SourceSans3-Bold';
  src: url('../assets/fonts/SourceSans3-Bold.ttf');
}
