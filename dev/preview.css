:root {
  color-scheme: light dark;
}

#root {
  flex-direction: column;
}

/* A phone sizes a multiline input to its text, and a browser does not. */
textarea {
  field-sizing: content;
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

/* A modal is rendered outside the root, and must clear the dev panel. */
body > div:not(#root) [aria-modal] {
  top: 24px;
}

.preview-problem {
  margin: auto;
  padding: 24px;
  font-family: system-ui, sans-serif;
}

.dev-panel {
  position: relative;
  z-index: 10000;
  background: #26303d;
  color: #fff;
  color-scheme: dark;
  font:
    13px/1.4 system-ui,
    sans-serif;
}

.dev-panel summary {
  padding: 0 12px;
  font-size: 12px;
  line-height: 24px;
  cursor: pointer;
}

.dev-panel-body {
  position: absolute;
  box-sizing: border-box;
  width: min(100%, 420px);
  max-height: 85vh;
  overflow: auto;
  padding: 0 12px 12px;
  background: #26303d;
}

.dev-panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  min-width: 0;
  margin: 8px 0 0;
}

.dev-panel label {
  display: flex;
  flex: 100%;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.dev-panel :is(button, input, select) {
  min-height: 26px;
  max-width: 190px;
}

.dev-panel output {
  text-align: right;
}
