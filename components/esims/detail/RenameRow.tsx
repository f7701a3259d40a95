import { useFormik } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { useRenameEsim } from '../../../hooks/useEsims';
import { useFormat } from '../../../hooks/useFormat';
import type { Esim } from '../../../types/models';
import { MAX_LABEL_LENGTH } from '../../../utils/esimSummary';
import { Button, ErrorNotice, IconCircle, ListRow, Sheet, TextField } from '../../ui';

/** The form's state lives outside the sheet, so closing the sheet keeps what was typed. */
export function RenameRow({ esim }: { esim: Esim }): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const rename = useRenameEsim(esim.id);
  const form = useFormik({
    initialValues: { label: esim.label ?? '' },
    enableReinitialize: true,
    validationSchema: object({
      label: string()
        .trim()
        .max(MAX_LABEL_LENGTH, t('esims.rename.tooLong', { max: MAX_LABEL_LENGTH })),
    }),
    onSubmit: ({ label }) => rename.mutate(label.trim(), { onSuccess: () => setIsOpen(false) }),
  });

  return (
    <>
      <ListRow
        title={t('esims.rename.action')}
        leading={<IconCircle name="pencil-outline" />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('esims.rename.action')}>
        <TextField
          label={t('esims.rename.field')}
          placeholder={esim.destination.name[locale]}
          hint={t('esims.rename.hint')}
          error={form.errors.label}
          defaultValue={form.values.label}
          returnKeyType="done"
          onChangeText={form.handleChange('label')}
          onSubmitEditing={form.submitForm}
        />
        <ErrorNotice error={rename.error} />
        <Button
          label={t(rename.isError ? 'common.retry' : 'common.save')}
          isLoading={rename.isPending}
          onPress={form.submitForm}
        />
      </Sheet>
    </>
  );
}
