import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../hooks/useFormat';
import { useServices } from '../services';
import type { DatePickerProps } from '../services/datePicker';
import { RADIUS, SPACE, themedStyles, TOUCH } from '../theme';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

type Props = FieldProps & Omit<DatePickerProps, 'children'>;

export function DateField({ hint, error, ...picker }: Props): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const format = useFormat();
  const styles = useStyles();
  return (
    <Field label={picker.label} hint={hint} error={error}>
      <DatePicker {...picker}>
        <Row style={[styles.face, Boolean(error) && styles.faulty]}>
          <Icon name="calendar-outline" />
          <Text ink={picker.value ? 'text' : 'muted'}>
            {picker.value ? format.date(picker.value) : t('common.chooseDate')}
          </Text>
        </Row>
      </DatePicker>
    </Field>
  );
}

const useStyles = themedStyles((theme) => ({
  face: {
    minHeight: TOUCH,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.outline,
    backgroundColor: theme.background,
  },
  faulty: { borderColor: theme.moods.danger.text },
}));
