html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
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

input,
textarea {
  outline: none;
}

.date-time-input {
  padding: 12px;
  border: 1px solid;
  border-radius: 5px;
  background: none;
  font: 22px 'SourceSans3-Regular';
}

.date-time-input[data-theme='dark'] {
  color-scheme: dark;
}

/* The browser's own calendar and selection color cannot be made red. */
[data-theme='night']::-webkit-calendar-picker-indicator {
  display: none;
}

[data-theme='night']::-webkit-datetime-edit-year-field:focus,
[data-theme='night']::-webkit-datetime-edit-month-field:focus,
[data-theme='night']::-webkit-datetime-edit-day-field:focus,
[data-theme='night']::-webkit-datetime-edit-hour-field:focus,
[data-theme='night']::-webkit-datetime-edit-minute-field:focus,
[data-theme='night']::-webkit-datetime-edit-ampm-field:focus {
  background: none;
  color: inherit;
  text-decoration: underline;
}
