@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  color-scheme: light dark;
}

#root {
  display: flex;
  flex-direction: column;
  max-width: 480px;
  margin: 0 auto;
}

/* As on iOS, the caret alone shows which field has the focus. */
input,
textarea {
  outline: none;
}

/* A multi-line TextInput that does not scroll grows with its text on iOS. */
textarea {
  field-sizing: content;
}

dialog {
  max-width: 280px;
  border: 0;
  border-radius: 16px;
  font:
    15px system-ui,
    sans-serif;
  text-align: center;
}

dialog h2 {
  margin: 4px 0;
  font-size: 17px;
}

dialog button {
  min-width: 120px;
  min-height: 44px;
  margin: 4px;
  border: 0;
  border-radius: 12px;
  font: inherit;
  font-weight: 600;
}
