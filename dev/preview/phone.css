@font-face {
  font-family: 'Rubik-Regular';
  src: url('../../src/assets/fonts/Rubik-Regular.ttf');
}

@font-face {
  font-family: 'Rubik-Medium';
  src: url('../../src/assets/fonts/Rubik-Medium.ttf');
}

@font-face {
  font-family: 'Rubik-SemiBold';
  src: url('../../src/assets/fonts/Rubik-SemiBold.ttf');
}

html,
body,
#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: hidden;
}

/* A phone draws no scrollbar, and a text field draws its own focus border. */
* {
  scrollbar-width: none;
}

input {
  outline: none;
}
