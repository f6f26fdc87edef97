import { useServerForm } from '@/api/useServerForm';

import { AuthFormLayout } from './AuthFormLayout';
import { CODE_ERROR_FIELDS, CodeField } from './CodeField';
import { ResendCodeButton } from './ResendCodeButton';
import { codeSchema } from './schemas';

interface CodeFormProps {
  title: string;
  /** The number or address that received the code. */
  destination: string;
  verifyCode: (code: string) => Promise<unknown>;
  requestCode: () => Promise<unknown>;
}

export function CodeForm({ title, destination, verifyCode, requestCode }: CodeFormProps) {
  const { form, ...submission } = useServerForm({
    schema: codeSchema,
    defaultValues: { code: '' },
    fieldsByErrorCode: CODE_ERROR_FIELDS,
    onSubmit: ({ code }) => verifyCode(code),
  });

  return (
    <AuthFormLayout
      title={title}
      description={`We sent a code to ${destination}.\nIt works for 10 minutes.`}
      submitLabel="Confirm"
      {...submission}
    >
      <CodeField control={form.control} name="code" onComplete={submission.submit} />
      <ResendCodeButton requestCode={requestCode} onSent={() => form.reset()} />
    </AuthFormLayout>
  );
}
