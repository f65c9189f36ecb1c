import { useTranslation } from 'react-i18next';
import { roles, type Role } from '../../../domain/permissions';
import type { Member } from '../../../domain/records';
import { byName } from '../../../domain/search';
import { Labelled } from '../../components/Labelled';
import { Pill } from '../../components/Pill';
import type { Tone } from '../../theme';
import { Radios } from '../account/Radios';

const tones: Record<Role, Tone> = {
  manager: 'soil',
  consultant: 'violet',
  precision: 'teal',
  grower: 'primary',
  staff: 'neutral',
};

export const byRoleThenName = (a: Member, b: Member) =>
  roles.indexOf(a.role) - roles.indexOf(b.role) || byName({ name: a.displayName }, { name: b.displayName });

export function RolePill({ role }: { role: Role }) {
  const { t } = useTranslation();
  return <Pill tone={tones[role]} label={t(`common.roles.${role}`)} />;
}

export function RoleChoice({ error, ...choice }: { value: Role | null; onChange(role: Role): void; error?: string }) {
  const { t } = useTranslation();
  const label = t('farm.members.role');
  const options = roles.map((value) => ({
    value,
    label: t(`common.roles.${value}`),
    detail: t(`farm.roles.${value}`),
  }));
  return (
    <Labelled label={label} error={error}>
      <Radios label={label} options={options} {...choice} />
    </Labelled>
  );
}
