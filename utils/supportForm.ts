import type { TFunction } from 'i18next';
import { object, string, type ObjectSchema } from 'yup';

const MAX_SUBJECT_LENGTH = 120;
const MAX_MESSAGE_LENGTH = 4000;

export interface SupportValues {
  subject: string;
  message: string;
}

/** Text over a limit is refused, not cut, so that nothing pasted is lost unnoticed. */
export function buildSupportSchema(t: TFunction): ObjectSchema<SupportValues> {
  const buildField = (max: number, requiredMessage: string) =>
    string().trim().required(requiredMessage).max(max, t('profile.support.tooLong', { max }));
  return object({
    subject: buildField(MAX_SUBJECT_LENGTH, t('profile.support.subjectRequired')),
    message: buildField(MAX_MESSAGE_LENGTH, t('profile.support.messageRequired')),
  });
}
