import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { limits } from '../../../domain/limits';
import { threadOf } from '../../../domain/messages';
import { IconButton } from '../../components/Button';
import { ErrorText } from '../../components/Labelled';
import { Row, Stack } from '../../components/Layout';
import { BareInput } from '../../components/TextBox';
import { useFarm } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../hooks/useSession';
import { colours, radii } from '../../theme';

const MOST_LINES = 5;
/** About what fits across a small phone. */
const LINE_CHARS = 28;

const linesOf = (text: string) =>
  text.split('\n', MOST_LINES).reduce((lines, line) => lines + Math.max(1, Math.ceil(line.length / LINE_CHARS)), 0);

/** Text that outlasts its screen and a restart. If it cannot be stored it is still on screen, and sending reports why. */
function useKeptText(name: string): [string, (text: string) => void] {
  const { shelf } = useSession().workspace;
  const [text, setText] = useState('');
  useEffect(() => {
    shelf.recall<string>(name).then(
      (kept = '') => setText((typed) => typed || kept),
      () => {},
    );
  }, [shelf, name]);
  return [
    text,
    (typed) => {
      setText(typed);
      shelf.keep(name, typed.slice(0, limits.textLength) || null).catch(() => {});
    },
  ];
}

export function Composer({ jobId, onSent }: { jobId: string | null; onSent?(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { farm, save } = useFarm();
  const [text, setText] = useKeptText(`farm/${farm.id}/unsent-message/${threadOf({ jobId })}`);
  const label = t(`messages.${jobId ? 'writeComment' : 'writeMessage'}`);
  const body = text.trim();
  const error =
    body.length > limits.textLength ? t('messages.tooLong', { limit: format.number(limits.textLength) }) : undefined;

  async function send() {
    await save('message', { jobId, body });
    setText('');
    onSent?.();
  }
  return (
    <Stack gap="xs" style={styles.composer}>
      <Row align="flex-end">
        <Stack fill>
          <BareInput
            label={label}
            placeholder={label}
            value={text}
            error={error}
            onChange={setText}
            multiline
            numberOfLines={Math.min(MOST_LINES, linesOf(text))}
          />
        </Stack>
        <IconButton
          icon="send"
          colour={colours.onDark}
          label={t(`messages.${jobId ? 'sendComment' : 'sendMessage'}`)}
          disabled={!body || !!error}
          onPress={send}
          style={styles.send}
        />
      </Row>
      {!!error && <ErrorText text={error} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  composer: { width: '100%' },
  send: { borderRadius: radii.round, backgroundColor: colours.primary },
});
