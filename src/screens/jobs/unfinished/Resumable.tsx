import { useRoute } from '@react-navigation/native';
import { createContext, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { derivedId } from '../../../../domain/ids';
import { Busy } from '../../../components/Blank';
import { Button } from '../../../components/Button';
import { GonePage } from '../../../components/GonePage';
import { Notice } from '../../../components/Notice';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useProvided } from '../../../hooks/useServices';
import { useUnfinishedForms } from './useUnfinishedForms';

interface Slot {
  kept: unknown;
  keep(label: string, values: unknown): void;
  forget(): void;
  startAfresh(): void;
}

const SlotContext = createContext<Slot | null>(null);

/** Lets the form inside survive the app being killed. Opening the same route again brings its typing back. */
export function Resumable({ children }: { children: ReactNode }) {
  const { name, params } = useRoute();
  const { forms, keep } = useUnfinishedForms();
  const [starts, setStarts] = useState(0);
  const key = useMemo(() => derivedId(name, JSON.stringify(params ?? {})), [name, params]);
  const controls = useMemo(
    () => ({
      keep: (label: string, values: unknown) => keep(key, { route: { name, params }, label, values }),
      forget: () => keep(key, null),
      startAfresh() {
        keep(key, null);
        setStarts((count) => count + 1);
      },
    }),
    [keep, key, name, params],
  );
  if (!forms) return <Busy />;
  return (
    <OpenSlot key={`${key} ${starts}`} controls={controls} kept={forms[key]?.values}>
      {children}
    </OpenSlot>
  );
}

/** Holds on to what was kept when the form opened, so that keeping each keystroke redraws nothing. */
function OpenSlot(props: { controls: Omit<Slot, 'kept'>; kept: unknown; children: ReactNode }) {
  const [kept] = useState(props.kept);
  const slot = useMemo(() => ({ ...props.controls, kept }), [props.controls, kept]);
  return <SlotContext value={slot}>{props.children}</SlotContext>;
}

/** What the form held when the app was closed on it. */
export const useResumedValues = <V,>() => useProvided(SlotContext).kept as V | undefined;

/** Keeps a changed form on the device and asks before it is left. Call the returned function once it is saved. */
export function useKeptWhileTyping(values: object, changed: boolean, label: string): () => void {
  const { kept, keep, forget } = useProvided(SlotContext);
  const over = useRef(false);
  const unsaved = changed || kept !== undefined;
  const end = () => {
    over.current = true;
    forget();
  };
  const release = useLeaveGuard(unsaved, end);

  // Compared as text, so that a redraw with nothing typed writes nothing.
  const typed = JSON.stringify(values);
  useEffect(() => {
    if (unsaved && !over.current) keep(label, JSON.parse(typed));
    else forget();
  }, [unsaved, label, typed, keep, forget]);

  return () => {
    end();
    release();
  };
}

export function ResumedNotice() {
  const { t } = useTranslation();
  const { kept, startAfresh } = useProvided(SlotContext);
  if (kept === undefined) return null;
  return (
    <Notice icon="time-outline" text={t('jobs.unfinished.resumed')}>
      <Button look="pale" label={t('jobs.unfinished.startAfresh')} onPress={startAfresh} />
    </Notice>
  );
}

/** Stands in for a form whose record has been deleted, and lets its typing go. */
export function NothingToResume({ title }: { title: string }) {
  const { forget } = useProvided(SlotContext);
  useEffect(() => forget(), [forget]);
  return <GonePage title={title} />;
}
