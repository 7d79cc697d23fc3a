import type {ComponentProps, ReactNode} from 'react';
import type {FieldPath, FieldPathValue} from 'react-hook-form';

import {Card} from '../../shared/ui/Card';
import {FormField} from '../../shared/ui/form/FormField';
import {FormScreen} from '../../shared/ui/form/FormScreen';
import type {AppForm} from '../../shared/ui/form/useAppForm';
import {FileField} from './FileField';
import {UploadSubject} from './UploadSubject';

type UploadFormScreenProps<Values extends {fileId: string}> = {
  title: string;
  submitLabel: string;
  residentId: string;
  form: AppForm<Values>;
  fileField: Omit<ComponentProps<typeof FileField>, 'error' | 'onChange'>;
  /** The fields below the file. */
  children: ReactNode;
};

/** A form that adds one file to a resident's record. */
export const UploadFormScreen = <Values extends {fileId: string}>({
  residentId,
  fileField,
  children,
  ...screenProps
}: UploadFormScreenProps<Values>) => (
  <FormScreen {...screenProps}>
    <UploadSubject residentId={residentId} />
    <Card>
      <FormField form={screenProps.form} name={'fileId' as FieldPath<Values>}>
        {({error, onChange}) => (
          <FileField
            {...fileField}
            error={error}
            onChange={fileId => onChange(fileId as FieldPathValue<Values, FieldPath<Values>>)}
          />
        )}
      </FormField>
      {children}
    </Card>
  </FormScreen>
);
