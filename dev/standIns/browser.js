import { TextInput } from 'react-native';
import { system } from '@/services/system';

function downloadTextFile({ name, mimeType, text }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

/** The services whose libraries need a phone, as far as a browser can stand in for them. */
export function createBrowserServices() {
  // BottomSheetTextInput calls this on blur; react-native-web has it only under its former name.
  TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();
  // A browser scrolls to a focused field even while its sheet is still sliding in, which leaves the sheet displaced.
  const { focus } = HTMLElement.prototype;
  HTMLElement.prototype.focus = function focusElement() {
    focus.call(this, { preventScroll: this.closest('[role="dialog"]') !== null });
  };

  // On a phone nothing shrinks in a row unless its style says so, and a multiline field grows with its text.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>svg { flex-shrink: 0 } textarea { field-sizing: content }</style>',
  );

  // react-native-svg spells this attribute in a way that React DOM reports as an error, although it works.
  const logError = console.error;
  console.error = (...parts) => {
    if (!parts.includes('transform-origin')) logError(...parts);
  };

  return {
    files: { shareTextFile: async (file) => downloadTextFile(file) },
    system: { ...system, shareText: system.copyText, openSettings: async () => {}, setKeepAwake: async () => {} },
  };
}
