import { useState } from 'react';
import { REPORT, REPORT_PROBLEMS } from '@/constants/report';
import { fillFromReport } from '@/src/domain/form/weatherEdits';
import { readReport } from '@/src/domain/metar/read';
import { REPORT_MAX_AGE, reportAge } from '@/src/domain/metar/report';
import { useApp } from '../useApp';
import type { FormController } from './formController';

interface EditorState {
  isOpen: boolean;
  /** Kept after a cancel, so that typed text is still there when the editor reopens. */
  text: string;
  error?: string;
  ageWarning?: string;
}

/** Fills the form from the clipboard, or opens an editor where that needs the crew's input. */
export function useReportImport({ form, dataSet, editForm }: FormController) {
  const { device, clock } = useApp().services;
  const [editor, setEditor] = useState<EditorState>({ isOpen: false, text: '' });

  function importText(text: string, isAgeAccepted: boolean) {
    const { report, problem } = readReport(text);
    if (!report) {
      // A clipboard can hold megabytes, which would freeze the text field.
      const editableText = problem === 'too-long' || problem === 'empty' ? editor.text : text;
      setEditor({ isOpen: true, text: editableText, error: REPORT_PROBLEMS[problem] });
      return;
    }
    const age = reportAge(report, clock.now());
    if (age > REPORT_MAX_AGE && !isAgeAccepted) {
      setEditor({ isOpen: true, text, ageWarning: REPORT.old(age) });
      return;
    }
    editForm((current) => fillFromReport(current, dataSet, report));
    setEditor({ isOpen: false, text: '' });
  }

  async function pasteReport() {
    const text = await device.readClipboard().catch(() => null);
    if (text === null)
      setEditor({ isOpen: true, text: editor.text, error: REPORT.clipboardRefused });
    else importText(text, false);
  }

  return {
    editor,
    pasteReport: () => void pasteReport(),
    openEditor: () => setEditor({ isOpen: true, text: form.report?.text ?? editor.text }),
    setText: (text: string) => setEditor({ isOpen: true, text }),
    submitText: () => importText(editor.text, editor.ageWarning !== undefined),
    closeEditor: () => setEditor({ isOpen: false, text: editor.text }),
  };
}

export type ReportImport = ReturnType<typeof useReportImport>;
