import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../hooks/useServices';
import type { DateInputProps } from '../services/device';
import { colours } from '../theme';
import { IconButton } from './Button';
import { boxStyles, Labelled, type LabelledProps } from './Labelled';

interface Props extends LabelledProps, Omit<DateInputProps, 'mode'> {
  mode?: DateInputProps['mode'];
  /** Offers to clear the value. */
  optional?: boolean;
}

export function DateBox({ mode = 'date', value, onChange, optional, ...labelled }: Props) {
  const { t } = useTranslation();
  const { DateInput } = useServices();
  return (
    <Labelled {...labelled}>
      <View style={[boxStyles.box, !!labelled.error && boxStyles.wrong]}>
        <DateInput label={labelled.label} mode={mode} value={value} onChange={onChange} />
        {optional && !!value && (
          <IconButton
            icon="close-circle"
            colour={colours.muted}
            label={t('common.clear')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </Labelled>
  );
}
