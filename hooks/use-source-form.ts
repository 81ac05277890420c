import { type FormikErrors, useFormik, yupToFormErrors } from 'formik';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_SOURCE_VALUES } from '@/config/source-defaults';
import { useRuntime } from '@/providers/runtime-context';
import { createSourceSchema } from '@/schema/source-schema';
import type { SourceValues } from '@/types/source';
import { showToast } from '@/utils/toast';

import { useServiceState } from './use-service-state';

/** Creates the editor's Formik state. A null `sourceId` starts from the defaults. */
export function useSourceForm(sourceId: string | null, onSaved: () => void) {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const sources = useServiceState((state) => state.sources);
  const otherSources = useMemo(
    () => sources.filter((source) => source.id !== sourceId),
    [sourceId, sources],
  );
  const schema = useMemo(() => createSourceSchema(otherSources), [otherSources]);
  const [initialValues] = useState(() =>
    schema.cast(sources.find((source) => source.id === sourceId) ?? DEFAULT_SOURCE_VALUES),
  );

  // Formik's `validationSchema` turns empty strings into undefined, which the service does not.
  function validate(values: SourceValues): Promise<FormikErrors<SourceValues>> {
    return schema.validate(values, { abortEarly: false }).then(() => ({}), yupToFormErrors);
  }

  async function onSubmit(values: SourceValues) {
    await services.sources.saveSource(sourceId, values);
    showToast('success', t('sources.editor.saved'));
    onSaved();
  }

  return { form: useFormik({ initialValues, validate, onSubmit }), otherSources };
}
