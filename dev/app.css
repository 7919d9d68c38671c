html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: black;
}

#root {
  display: flex;
  flex-direction: column;
}

.startup-status {
  margin: auto;
  color: gray;
  font-family: 'SourceSans3-Regular';
}

/* A native app has no scrollbar gutter, page zoom or focus ring on a text field. */
* {
  scrollbar-width: none;
  touch-action: pan-x pan-y;
}

/* The default value of `currentColor` in react-native-svg. */
body,
button {
  color: black;
}

input,
textarea {
  outline: none;
}

/* react-native-web ignores `selectionColor`, and the browser's own is blue at night. */
::selection {
  background: color-mix(in srgb, currentColor 30%, transparent);
}

.date-time-picker {
  display: grid;
  border-radius: 5px;
}

.date-time-picker input {
  padding: 12px;
  border: 1px solid;
  border-radius: inherit;
  color: inherit;
  font: 22px 'SourceSans3-Regular';
}

.date-time-picker[data-theme='dark'] {
  color-scheme: dark;
}

/* The browser's selection color is fixed. Multiplying by red removes its green and blue. */
.date-time-picker[data-theme='night'] {
  background: currentColor;
}

.date-time-picker[data-theme='night'] input {
  color-scheme: light;
  mix-blend-mode: multiply;
}

/* The calendar popup is drawn outside the page, and cannot be made red. */
.date-time-picker[data-theme='night'] ::-webkit-calendar-picker-indicator {
  display: none;
}
