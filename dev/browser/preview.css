/* Corrections for heroui-native and react-native-web in the browser preview. */
[role='switch'][aria-checked='true'] .switch__thumb {
  left: calc(100% - 30px) !important;
}

[role='switch'][aria-checked='false'] .switch__thumb {
  left: 2px !important;
}

/* On a phone, utility classes override a component's own styles. */
.surface__root.surface__root {
  padding: revert-layer;
}

.button__root.button__root {
  height: revert-layer;
  padding-inline: revert-layer;
  border-radius: revert-layer;
}

.button__root.button__root--variant-tertiary {
  background-color: revert-layer;
}

.dialog__label.dialog__label {
  font: revert-layer;
}

/* Focusing an element of an opening sheet would scroll its container. */
[role='dialog'] > div {
  overflow: clip !important;
}

input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
  resize: none;
}

* {
  scrollbar-width: none;
}

/* A desktop window shows the app at a phone's width. */
#root {
  max-width: 430px;
  margin: 0 auto;
}

.preview-picker {
  padding: 16px;
  border-radius: 16px;
  background: var(--surface-secondary);
  color: var(--foreground);
  font: 20px Inter_600SemiBold;
}

.dark .preview-picker {
  color-scheme: dark;
}

body {
  background: #71717a;
}
