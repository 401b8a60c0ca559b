@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../assets/fonts/Inter-Bold.ttf');
}

html {
  height: 100%;
  overflow: clip;
  background: light-dark(#e4eaee, #1a1f23);
}

/* The body is the phone. Its transform confines modals, which are fixed children of the body. */
body {
  height: 100%;
  margin: 0;
  transform: translate(0);
  font-family: Inter-Regular, sans-serif;
}

#root {
  display: flex;
  height: 100%;
  overflow: clip;
  border-radius: inherit;
  user-select: none;
}

#root * {
  scrollbar-width: none;
  outline-color: light-dark(#0b6fa4, #3fb9f2);
}

/* react-native-web ignores `thumbColor` on a switch that is on. */
div:has(+ input[role='switch']) {
  background-color: #ffffff !important;
}

.cover {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: grid;
  place-content: center;
  padding: 32px;
  border: 0;
  width: 100%;
  box-sizing: border-box;
  color: #ffffff;
  background: #101418;
  font: inherit;
  text-align: center;
}

@media (min-width: 800px) {
  html {
    display: grid;
    place-items: center;
    padding-right: 340px;
  }
  body {
    width: 390px;
    height: min(844px, 100vh - 40px);
    border-radius: 24px;
    box-shadow: 0 0 0 8px #2b3238;
  }
  .cover,
  body > div > div {
    clip-path: inset(0 round 24px);
  }
}
