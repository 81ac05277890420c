import { useCallback } from 'react';

import { useSourceEditor } from '@/providers/source-editor-context';
import { isBodyAccepted } from '@/services/body-filter';
import { buildReplyBody } from '@/services/reply-body';
import type { HistoryService } from '@/types/services';
import type { BodyFilter, ReplyTemplate } from '@/types/source';

import { useHistoryQuery } from './use-history-query';

/** Matches a quote or a list separator, but not a decimal comma. */
const LIST_PUNCTUATION = /["“”„«»;]|,(?!\d)/;

/** A new source has an empty history. */
function useSourceHistory() {
  const { sourceId } = useSourceEditor();
  const query = useCallback(
    async (history: HistoryService) => ({
      recentAlarms: sourceId === null ? [] : await history.getRecentAlarms(sourceId),
      ignoredSms: sourceId === null ? [] : await history.getIgnoredSms(sourceId),
    }),
    [sourceId],
  );
  return useHistoryQuery('getSourceHistory', query);
}

/** Applies the unsaved `bodyFilter` to the history of the edited source. */
export function useFilterPreview(bodyFilter: BodyFilter) {
  const { status, data, retry } = useSourceHistory();
  const { recentAlarms = [], ignoredSms = [] } = data ?? {};
  const { requiredPhrases, ignoredPhrases } = bodyFilter;
  return {
    /** A required phrase that contains an ignored one, and therefore never causes an alarm. */
    blockedPhrase: requiredPhrases.find(
      (phrase) => !isBodyAccepted(phrase, { requiredPhrases: [], ignoredPhrases }),
    ),
    /** A phrase that looks quoted or like several phrases; the filter matches it literally. */
    punctuatedPhrase: [...requiredPhrases, ...ignoredPhrases].find((phrase) =>
      LIST_PUNCTUATION.test(phrase),
    ),
    status,
    retry,
    ignoredSms,
    recentAlarmCount: recentAlarms.length,
    hiddenAlarms: recentAlarms.filter((alarm) => !isBodyAccepted(alarm.body, bodyFilter)),
  };
}

/** A null `sampleBody` uses the body of the edited source's latest alarm. */
export function useReplyPreview(replyTemplate: ReplyTemplate | null, sampleBody: string | null) {
  const latestBody = useSourceHistory().data?.recentAlarms[0]?.body;
  const body = sampleBody ?? latestBody ?? '';
  return {
    body,
    isLatestBody: body === latestBody,
    replyBody: buildReplyBody(body, replyTemplate),
  };
}
