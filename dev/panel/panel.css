:root {
  color-scheme: light dark;
  --background: light-dark(#ebf5f9, #15222a);
  --field: light-dark(#fff, #080c0f);
  --text: light-dark(#0c1b23, #eef5f8);
  --text-muted: light-dark(#4f6470, #9db1bc);
  --primary: light-dark(#006c9d, #55c3f0);
  --divider: light-dark(#cbd9e0, #2a3a44);
  --error: light-dark(#b8261e, #ff8f85);
  --phone-height: clamp(588px, 100dvh - 32px, 864px);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    15px/1.35 'SourceSans3-Regular',
    sans-serif;
}

#root {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 40px;
  min-height: 100dvh;
  padding: 16px;
}

.phone {
  width: 410px;
  max-width: 100%;
  height: var(--phone-height);
  overflow: hidden;
  border: 10px solid #000;
  border-radius: 28px;
  background: var(--field);

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }
}

aside {
  width: 400px;
  max-width: 100%;
  height: var(--phone-height);
  padding: 0 8px;
  overflow-y: auto;
}

h1 {
  color: var(--primary);
  font: 25px 'SourceSans3-Bold';
}

h2,
legend,
th,
button {
  font: inherit;
  font-family: 'SourceSans3-SemiBold';
  text-align: left;
}

h2 {
  font-size: 18px;
}

section {
  display: grid;
  gap: 10px;
  padding: 14px 0;
  border-top: 1px solid var(--divider);

  &:focus {
    outline: 2px solid var(--primary);
    outline-offset: 4px;
  }
}

input,
button {
  padding: 6px 10px;
  border: 1px solid var(--divider);
  border-radius: 5px;
  background: var(--field);
}

.segmented-control {
  display: flex;
  gap: 4px;
  padding: 0;
  border: 0;

  legend {
    padding: 0 0 4px;
  }

  label {
    position: relative;
    flex: auto;
    padding: 6px;
    border: 1px solid var(--divider);
    border-radius: 5px;
    background: var(--field);
    text-align: center;
  }

  label:has(:checked) {
    border-color: var(--primary);
    background: var(--primary);
    color: var(--field);
  }

  label:has(:focus-visible) {
    outline: 2px solid var(--text);
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    opacity: 0;
    cursor: pointer;
  }
}

.position-fields {
  display: grid;
  grid-template-columns: 1fr 100px;
  gap: 4px;
  color: var(--text-muted);

  input {
    width: 100%;
    color: var(--text);
    font: inherit;
  }

  input:invalid,
  input[aria-invalid='true'] {
    border-color: var(--error);
  }

  p {
    grid-column: 1 / -1;
  }
}

table {
  border-collapse: collapse;
}

code {
  font-size: 13px;
  user-select: all;
}

summary {
  cursor: pointer;
  overflow-wrap: anywhere;
}

pre {
  margin-top: 6px;
  padding: 10px;
  border-radius: 5px;
  background: var(--field);
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.hint {
  color: var(--text-muted);
  font-size: 13px;
}

[role='alert'] {
  color: var(--error);
  font-size: 13px;
}

header {
  display: flex;
  justify-content: space-between;
  margin-bottom: 10px;
  align-items: center;

  button {
    border-color: var(--error);
    color: var(--error);
    cursor: pointer;
  }
}
