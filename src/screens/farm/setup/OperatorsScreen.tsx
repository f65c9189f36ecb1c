import { useTranslation } from 'react-i18next';
import { Choice } from '../../../components/Choice';
import { TextBox } from '../../../components/TextBox';
import { useFarm, useTable } from '../../../hooks/useFarm';
import { useForm } from '../../../hooks/useForm';
import { SetupList, type EditorProps } from './SetupList';
import { SetupSheet } from './SetupSheet';

const NOBODY = 'nobody';

export function OperatorsScreen() {
  const { t } = useTranslation();
  const members = useTable('member').all();
  return (
    <SetupList
      entity="operator"
      icon="person-outline"
      ability="manageResources"
      describe={({ licenceNumber, userId }) => {
        const member = members.find((candidate) => candidate.userId === userId);
        return {
          details: [
            licenceNumber ? t('farm.operator.licensed', { number: licenceNumber }) : t('farm.operator.noLicence'),
          ],
          pill: member && {
            icon: 'link-outline',
            tone: 'info',
            label: t('farm.operator.linked', { name: member.displayName }),
          },
        };
      }}
      Editor={OperatorEditor}
    />
  );
}

function OperatorEditor({ record, onClose }: EditorProps<'operator'>) {
  const { t } = useTranslation();
  const { save } = useFarm();
  const members = useTable('member')
    .all()
    .map(({ userId, displayName, email }) => ({ value: userId, label: displayName, detail: email }));
  const form = useForm(
    { name: record?.name ?? '', userId: record?.userId ?? null, licenceNumber: record?.licenceNumber ?? '' },
    (values) => ({ name: !values.name.trim() && t('common.required') }),
  );
  const { name, userId, licenceNumber } = form.values;
  const memberFor = (id: string | null) => members.find(({ value }) => value === id);

  const submit = () =>
    save('operator', {
      id: record?.id,
      version: record?.version,
      name: name.trim(),
      userId,
      licenceNumber: licenceNumber.trim(),
    });

  return (
    <SetupSheet entity="operator" record={record} form={form} onSubmit={submit} onClose={onClose}>
      <TextBox label={t('common.name')} autoCapitalize="words" {...form.bind('name')} />
      <Choice
        label={t('farm.operator.member')}
        hint={t('farm.operator.memberHint')}
        options={[{ value: NOBODY, label: t('farm.operator.nobody') }, ...members]}
        value={memberFor(userId)?.value ?? NOBODY}
        onChange={(id) =>
          form.set({ userId: memberFor(id)?.value ?? null, name: name || (memberFor(id)?.label ?? '') })
        }
      />
      <TextBox
        label={t('farm.operator.licence')}
        hint={t('farm.operator.licenceHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.bind('licenceNumber')}
      />
    </SetupSheet>
  );
}
