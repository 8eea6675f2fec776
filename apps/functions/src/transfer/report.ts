import { toHeaderText } from '@waxwing/core/mail/headerText';
import type { ImportReport } from '@waxwing/core/transfer/schema';
import type { MessageOutcome } from './importMessage';

const MAX_EXAMPLE_COUNT = 20;
const MAX_EXAMPLE_LENGTH = 100;

export function addOutcome(report: ImportReport, outcome: MessageOutcome): ImportReport {
  if (outcome === 'imported') return { ...report, importedCount: report.importedCount + 1 };
  if (outcome === 'duplicate') return { ...report, duplicateCount: report.duplicateCount + 1 };
  const { reason, description } = outcome;
  const { count = 0, examples = [] } = report.skipped.find((group) => group.reason === reason) ?? {};
  const group = {
    reason,
    count: count + 1,
    examples: [...examples, toHeaderText(description, MAX_EXAMPLE_LENGTH)]
      .filter(Boolean)
      .slice(0, MAX_EXAMPLE_COUNT),
  };
  return { ...report, skipped: [...report.skipped.filter((other) => other.reason !== reason), group] };
}
