import { useNavigation } from '@react-navigation/native';
import { radii, useFontScale, useTextStyle, useTheme } from '@waxwing/ui';
import { useEffect, useMemo, useRef, useState, type ReactElement, type RefObject } from 'react';
import {
  EnrichedTextInput,
  type EnrichedInputStyle,
  type EnrichedTextInputInstance,
  type HtmlStyle,
  type OnChangeSelectionEvent,
  type OnChangeStateEvent,
} from 'react-native-enriched-html';
import { createStore, type StoreApi } from 'zustand';

const NO_MENTION_INDICATORS: string[] = [];
/** The editor has no spacing between paragraphs, so its lines are further apart than the interface's. */
const LINE_HEIGHT_RATIO = 1.55;

interface EditorState {
  formats: OnChangeStateEvent | null;
  selection: OnChangeSelectionEvent;
}

/** Joins an editor to its toolbar, which a screen keeps above the keyboard. */
export interface RichTextController {
  /** Has `focus`, `setValue` and `getHTML`. */
  inputRef: RefObject<EnrichedTextInputInstance | null>;
  store: StoreApi<EditorState>;
}

export function useRichTextController(): RichTextController {
  const inputRef = useRef<EnrichedTextInputInstance>(null);
  const [store] = useState(() =>
    createStore<EditorState>(() => ({ formats: null, selection: { start: 0, end: 0, text: '' } })),
  );
  return useMemo(() => ({ inputRef, store }), [store]);
}

/** The native editor parses a value as HTML only inside this element, and as plain text otherwise. */
function toEditorValue(html: string): string {
  return html === '' ? '' : `<html>${html}</html>`;
}

function fromEditorValue(value: string): string {
  return value.replace(/^\s*<html>\s*|\s*<\/html>\s*$/g, '');
}

function useHtmlStyle(): HtmlStyle {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const titleSize = useTextStyle('title').fontSize;
  const headingSize = useTextStyle('heading').fontSize;
  return useMemo(
    () => ({
      h1: { fontSize: titleSize, bold: true },
      h2: { fontSize: headingSize, bold: true },
      a: { color: colors.accent, textDecorationLine: 'underline' },
      blockquote: { borderColor: colors.border, color: colors.textSecondary },
      code: { color: colors.textPrimary, backgroundColor: colors.surface },
      codeblock: { color: colors.textPrimary, backgroundColor: colors.surface, borderRadius: radii.card },
      ol: { markerColor: colors.textSecondary, marginLeft: 16 * fontScale },
      ul: { bulletColor: colors.textSecondary, bulletSize: 5 * fontScale },
      ulCheckbox: { boxColor: colors.textSecondary, boxSize: 18 * fontScale },
    }),
    [colors, fontScale, titleSize, headingSize],
  );
}

interface RichTextEditorProps {
  controller: RichTextController;
  label: string;
  /** An HTML fragment, read once. */
  initialHtml: string;
  /** Receives an HTML fragment. */
  onChangeHtml: (html: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
  /** False grows the editor with its text, inside a scrolling screen. */
  scrollEnabled?: boolean;
  style?: EnrichedInputStyle;
  onFocus?: () => void;
  onBlur?: () => void;
}

export function RichTextEditor({
  controller: { inputRef, store },
  label,
  initialHtml,
  onChangeHtml,
  style,
  ...inputProps
}: RichTextEditorProps): ReactElement {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = useTextStyle('body');
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  const [defaultValue] = useState(() => toEditorValue(initialHtml));
  const navigation = useNavigation();
  // The navigator closes the keyboard of a `TextInput` only.
  useEffect(() => navigation.addListener('blur', () => inputRef.current?.blur()), [navigation, inputRef]);
  return (
    <EnrichedTextInput
      {...inputProps}
      ref={inputRef}
      accessibilityLabel={label}
      defaultValue={defaultValue}
      allowFontScaling={false}
      mentionIndicators={NO_MENTION_INDICATORS}
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.accent}
      htmlStyle={useHtmlStyle()}
      style={{ fontFamily, fontSize, lineHeight, color: colors.textPrimary, ...style }}
      onChangeHtml={({ nativeEvent }) => onChangeHtml(fromEditorValue(nativeEvent.value))}
      onChangeState={({ nativeEvent }) => store.setState({ formats: nativeEvent })}
      onChangeSelection={({ nativeEvent }) => store.setState({ selection: nativeEvent })}
    />
  );
}
