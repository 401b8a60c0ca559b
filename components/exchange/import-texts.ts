import { ImportError } from '../../formats/import-error';
import type { OmittedPointCounts } from '../../formats/gpx/track-splitter';
import type { ImportSummary } from '../../services/exchange/types';
import { i18n } from '../../translation';
import { getFailureAdvice } from '../forms/failure-messages';

/** The non-breaking space keeps the number with its noun. */
const formatCount = (
  name: 'events' | 'passes' | 'finds',
  count: number,
): string => i18n.t(`counts.${name}`, { count }).replace(' ', '\u00a0');

/** "2 events, 3 passes and 7 finds". */
export const describeAdditions = (summary: ImportSummary): string =>
  i18n.t(
    summary.extendedPassCount > 0
      ? 'exchange.additionsWithGrowth'
      : 'exchange.additions',
    {
      events: formatCount('events', summary.eventCount),
      passes: formatCount('passes', summary.passCount),
      finds: formatCount('finds', summary.findCount),
      extendedPasses: formatCount('passes', summary.extendedPassCount),
    },
  );

/** One line for each reason that content is left out. */
export const listOmissions = (summary: ImportSummary): string[] => {
  const pointCounts = Object.entries(summary.omittedPointCounts) as [
    keyof OmittedPointCounts,
    number,
  ][];
  const otherCounts = [
    ['duplicates', summary.duplicates?.count ?? 0],
    ['routes', summary.routeCount],
    ['invalidWaypoints', summary.invalidWaypointCount],
    ['truncatedNotes', summary.truncatedNoteCount],
  ] as const;
  return [
    ...otherCounts
      .filter(([, count]) => count > 0)
      .map(([name, count]) => i18n.t(`exchange.omissions.${name}`, { count })),
    ...pointCounts
      .filter(([, count]) => count > 0)
      .map(([reason, count]) =>
        i18n.t(`exchange.omittedPoints.${reason}`, {
          points: i18n.t('exchange.points', { count }),
        }),
      ),
  ];
};

export const appendOmissions = (
  text: string,
  summary: ImportSummary,
): string => {
  const lines = listOmissions(summary);
  return lines.length === 0
    ? text
    : `${text}\n\n${i18n.t('exchange.omittedList', { list: lines.join('\n• '), count: lines.length })}`;
};

export const describeResult = (summary: ImportSummary): string =>
  appendOmissions(
    i18n.t('exchange.added', { additions: describeAdditions(summary) }),
    summary,
  );

export const describeReadFailure = (error: unknown): string => {
  if (!(error instanceof ImportError)) {
    return getFailureAdvice(error);
  }
  const { failure } = error;
  if (failure.code === 'malformed') {
    return i18n.t('exchange.failures.malformed', failure);
  }
  return 'limit' in failure
    ? i18n.t(`exchange.failures.${failure.code}`, failure)
    : i18n.t(`exchange.failures.${failure.code}`);
};
