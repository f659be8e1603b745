import { emailSchema, MAX_NAME_LENGTH, nameSchema } from '@nearhand/core';

import { EMAIL_INPUT_PROPS } from '../../components/ui/inputPresets';
import type { TextPromptField } from './TextPromptSheet';

export const NAME_FIELD: TextPromptField = {
  label: 'Name',
  schema: nameSchema,
  characterLimit: MAX_NAME_LENGTH,
};

export const EMAIL_FIELD: TextPromptField = {
  ...EMAIL_INPUT_PROPS,
  label: 'E-mail',
  icon: 'mail-outline',
  schema: emailSchema,
};
