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

/* 200% text size. A browser ignores maxFontSizeMultiplier, so AppText's limits are repeated here. */
.large-text {
  font-size: 200%;

  .text-figure {
    font-size: calc(40px * 1.25);
    line-height: calc(48px * 1.25);
  }

  .text-title {
    font-size: calc(24px * 1.5);
    line-height: calc(30px * 1.5);
  }

  .text-compactTitle {
    font-size: calc(24px * 1.25);
    line-height: calc(30px * 1.25);
  }

  .text-compactHeading {
    font-size: calc(18px * 1.3);
    line-height: calc(24px * 1.3);
  }

  .text-compactBody {
    font-size: calc(16px * 1.4);
    line-height: calc(22px * 1.4);
  }

  .text-micro {
    font-size: calc(12px * 1.2);
    line-height: calc(16px * 1.2);
  }
}

/* A phone draws no scrollbar, and a text field draws its own focus border. */
* {
  scrollbar-width: none;
}

input {
  outline: none;
}

/* Stands in for Android's dropdown, which has no border or fill of its own. */
select {
  width: 100%;
  padding-right: 28px;
  border: 0;
  appearance: none;
  text-overflow: ellipsis;
  background: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='gray' stroke-width='2' stroke-linecap='round'><path d='m6 9 6 6 6-6'/></svg>")
    no-repeat right center / 22px;
  font:
    1.125rem Rubik-Regular,
    sans-serif !important;
}

option {
  background: white;
  color: black;
}
