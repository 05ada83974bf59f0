import type { MessageKey } from '@community/domain/messages';
import { MAX_RESUME_BYTES, type ImportReport } from '@community/domain/resume';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { importResume } from '@/api/resume';
import { ruleText } from '@/config/rule-text';
import { useAction } from '@/hooks/form/useAction';
import { pickFile } from '@/platform/pick-file';

interface ChosenFile {
  name: string;
  document: unknown;
}

export interface ResumeImport {
  choose: () => Promise<void>;
  reading: boolean;
  /** Why the last file was refused. */
  problem?: string;
  preview?: { fileName: string; report: ImportReport };
  confirm: () => void;
  saving: boolean;
  cancel: () => void;
}

async function chooseFile(): Promise<ChosenFile | MessageKey | null> {
  try {
    const file = await pickFile();
    if (!file) return null;
    if (file.bytes > MAX_RESUME_BYTES) return 'resumes.tooLarge';
    // Trimming also drops a byte-order mark.
    return { name: file.name, document: JSON.parse((await file.text()).trim()) };
  } catch {
    return 'resumes.notResume';
  }
}

/** Choose a file, see what it would add, then add it. */
export function useResumeImport(): ResumeImport {
  const { t } = useTranslation('resume');
  const [problem, setProblem] = useState<string>();
  const [previewed, setPreviewed] = useState<ChosenFile & { report: ImportReport }>();
  const cancel = (): void => setPreviewed(undefined);

  const read = useAction({
    perform: (file: ChosenFile) => importResume(file.document, true),
    inline: true,
    onDone: (report, file) => setPreviewed({ ...file, report }),
    onRefused: ({ message }) => setProblem(message),
  });
  const save = useAction({
    perform: (file: ChosenFile) => importResume(file.document, false),
    invalidate: ['seekers', 'me', 'jobs'],
    success: t('import.done'),
    onDone: cancel,
  });

  async function choose(): Promise<void> {
    const chosen = await chooseFile();
    setProblem(typeof chosen === 'string' ? ruleText(chosen) : undefined);
    if (chosen && typeof chosen !== 'string') read.run(chosen);
  }

  return {
    choose,
    reading: read.running,
    problem,
    preview: previewed && { fileName: previewed.name, report: previewed.report },
    confirm: () => previewed && save.run(previewed),
    saving: save.running,
    cancel,
  };
}
