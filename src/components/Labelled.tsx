import { createContext, use, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { failedSubmits } from '../hooks/useForm';
import { colours, radii, sizes, space } from '../theme';
import { Text } from './Text';

export const RevealContext = createContext<(field: View) => void>(() => {});

export interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares a Row evenly with its neighbours. */
  fill?: boolean;
}

/** An input's label above it, and its error or hint beneath. */
export function Labelled({ label, hint, error, fill, children }: LabelledProps & { children: ReactNode }) {
  return (
    <View style={[styles.field, fill && styles.fill]}>
      <Text kind="label" colour="soft" aria-hidden>
        {label}
      </Text>
      {children}
      {error ? (
        <ErrorText text={error} />
      ) : (
        !!hint && (
          <Text kind="small" colour="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

/** A message at a field. After a failed submit, the page scrolls to the first one. */
export function ErrorText({ text }: { text: string }) {
  const place = useRef<View>(null);
  const reveal = use(RevealContext);
  const failedAt = useStore(failedSubmits);
  useEffect(() => {
    if (place.current && Date.now() - failedAt < JUST_NOW_MS) reveal(place.current);
  }, [failedAt, reveal]);
  return (
    <View ref={place} collapsable={false}>
      <Text kind="small" colour="error" role="alert">
        {text}
      </Text>
    </View>
  );
}

const JUST_NOW_MS = 1000;

const styles = StyleSheet.create({
  field: { gap: space.xs },
  fill: { flex: 1, minWidth: 0, alignSelf: 'flex-start' },
});

export const boxStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touch,
    borderWidth: 1,
    borderColor: colours.borderStrong,
    borderRadius: radii.md,
    backgroundColor: colours.card,
  },
  focused: { borderColor: colours.primary, boxShadow: `0 0 0 1px ${colours.primary}` },
  wrong: { borderColor: colours.error },
});
