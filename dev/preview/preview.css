:root {
  color-scheme: light dark;
  --phone-height: min(844px, 100dvh - 32px);
  --phone-top: calc(50dvh - var(--phone-height) / 2);
  --phone-left: calc(50vw - 385px);
}

body {
  margin: 0;
  height: 100dvh;
  overflow: hidden;
  text-rendering: geometricPrecision;
  background: light-dark(#dadbe0, #26262b);
  font:
    14px/20px 'Plus Jakarta Sans',
    sans-serif;
}

/* react-native-web appends each Modal to the body in a div without attributes. */
#phone,
body > div:not([style], :empty) {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: clip;
  transform: translateZ(0);
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

#panel form,
#panel fieldset,
#panel .controls {
  display: flex;
  flex-wrap: wrap;
  align-content: start;
  align-items: end;
  gap: 8px 12px;
}

#panel .controls {
  position: fixed;
  inset: 0;
  z-index: 1;
  gap: 12px;
  padding: 20px;
  overflow: auto;
  background: light-dark(#fff, #161618);
}

#panel .controls > * {
  width: 100%;
  margin: 0;
  padding: 0;
  border: 0;
}
#panel .controls:not(.open) {
  display: none;
}
#panel h2 {
  font-size: 17px;
}
#panel legend,
#panel .field {
  padding: 0;
  font-weight: 600;
}
#panel legend {
  margin-bottom: 4px;
}
#panel .field {
  display: grid;
  flex-grow: 1;
  gap: 4px;
}
#panel output {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  font-weight: 400;
}

#panel :is(button, select, input[type='text']) {
  padding: 6px 10px;
  border: 1px solid #8e8e96;
  border-radius: 8px;
  background: light-dark(#fff, #222226);
  font: inherit;
  font-weight: 500;
}

#panel button.toggle {
  position: fixed;
  top: 0;
  left: 50%;
  z-index: 2;
  padding: 0 10px;
  border-radius: 0 0 8px 8px;
  font-size: 11px;
  line-height: 14px;
  translate: -50%;
}

@media (min-width: 800px) {
  #phone,
  body > div:not([style], :empty) {
    inset: var(--phone-top) auto auto var(--phone-left);
    width: 390px;
    height: var(--phone-height);
    border-radius: 28px;
  }

  #phone {
    box-shadow: 0 0 0 8px #000;
  }
  #panel button.toggle {
    display: none;
  }

  #panel .controls,
  #panel .controls:not(.open) {
    display: flex;
    inset: var(--phone-top) auto var(--phone-top) calc(var(--phone-left) + 422px);
    width: 320px;
    border-radius: 16px;
  }
}
