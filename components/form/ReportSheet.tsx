import { REPORT } from '@/constants/report';
import type { ReportImport } from '@/hooks/form/useReportImport';
import { FieldError } from '@/src/ui/FieldError';
import { Notice } from '@/src/ui/Notice';
import { SectionHeader } from '@/src/ui/SectionHeader';
import { Sheet } from '@/src/ui/Sheet';
import { SubmitButtonRow } from '@/src/ui/SubmitButtonRow';
import { TextField } from '@/src/ui/TextField';

export function ReportSheet({ reportImport }: { reportImport: ReportImport }) {
  const { editor, setText, submitText, closeEditor } = reportImport;
  return (
    <Sheet
      hasInput
      title={REPORT.sheetTitle}
      onClose={closeEditor}
      footer={
        <SubmitButtonRow
          submitLabel={editor.ageWarning ? REPORT.useOld : REPORT.use}
          onSubmit={submitText}
          onCancel={closeEditor}
        />
      }
    >
      {editor.ageWarning && <Notice announce message={editor.ageWarning} />}
      <SectionHeader minor title={REPORT.field} />
      <TextField
        multiline
        label={REPORT.field}
        autoCapitalize="characters"
        spellCheck={false}
        value={editor.text}
        invalid={editor.error !== undefined}
        onChangeText={setText}
      />
      <FieldError message={editor.error} />
    </Sheet>
  );
}
