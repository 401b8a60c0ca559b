import { Mutex } from 'async-mutex';
import { compact } from 'es-toolkit/array';
import {
  createComputationRunner,
  mapInSteps,
} from '../../geometry/computation';
import type { ComputationRunner } from '../../geometry/computation';
import type { FindListItem } from '../../models/find';
import { createQueryMatcher, foldText } from '../../models/text-search';
import type { ServiceContext } from '../service-context';
import { readFindListPage } from '../storage/find-list-queries';
import { SMALL_ROW_PAGE_SIZE } from '../storage/sql';
import type { FindSearch, FindSearchOptions, FindService } from './types';

const FIRST_PAGE_SIZE = 50;
const FIND_NUMBER_PATTERN = /^\s*#?\s*(\d{1,9})\s*$/;
/** The cost of one row for `mapInSteps`. */
const ROW_COST = 20;

type SearchContext = Pick<
  ServiceContext,
  'database' | 'dataChanges' | 'yieldToEventLoop'
>;
type IndexEntry = { item: FindListItem; foldedText: string };

/** Reads pages on demand, newest first, and keeps them. Resolves with no entry after the last page. */
type SearchIndex = (
  pageIndex: number,
  runSliced: ComputationRunner,
) => Promise<IndexEntry[]>;

/** Matching runs in JavaScript, because SQLite folds only ASCII and cannot format a local date. */
const createSearchIndex = (
  { database }: SearchContext,
  { landId, getSearchText }: FindSearchOptions,
): SearchIndex => {
  const mutex = new Mutex();
  const pages: IndexEntry[][] = [];
  let isComplete = false;
  return (pageIndex, runSliced) =>
    mutex.runExclusive(async () => {
      if (pageIndex === pages.length && !isComplete) {
        const pageSize =
          pageIndex === 0 ? FIRST_PAGE_SIZE : SMALL_ROW_PAGE_SIZE;
        const after = pages[pageIndex - 1]?.slice(-1)[0].item;
        const items = await readFindListPage(
          database,
          { landId, after },
          pageSize,
        );
        const entries = await runSliced(
          mapInSteps(
            items,
            () => ROW_COST,
            item => ({ item, foldedText: foldText(getSearchText(item)) }),
          ),
        );
        pages.push(entries);
        isComplete = items.length < pageSize;
      }
      return pages[pageIndex] ?? [];
    });
};

export const createFindSearchFactory = (
  context: SearchContext,
): FindService['createSearch'] => {
  const { database, dataChanges, yieldToEventLoop } = context;
  // Weak, so that an index is released with the screen that searches it.
  let indexes = new WeakMap<FindSearchOptions, SearchIndex>();
  dataChanges.subscribe(() => {
    indexes = new WeakMap();
  });

  const readNumberMatches = async (
    query: string,
    { landId }: FindSearchOptions,
  ): Promise<FindListItem[]> => {
    const digits = FIND_NUMBER_PATTERN.exec(query)?.[1];
    return digits === undefined
      ? []
      : readFindListPage(
          database,
          { landId, findNumber: Number(digits) },
          FIRST_PAGE_SIZE,
        );
  };

  return (options): FindSearch =>
    async (query, limit, signal) => {
      const readPage =
        indexes.get(options) ?? createSearchIndex(context, options);
      indexes.set(options, readPage);
      const runSliced = createComputationRunner(yieldToEventLoop);
      const isMatch = createQueryMatcher(query);
      const items = await readNumberMatches(query, options);
      const numberMatchIds = new Set(items.map(item => item.id));
      for (let pageIndex = 0; items.length <= limit; pageIndex += 1) {
        if (signal?.aborted) {
          throw new Error(`The search for query "${query}" was aborted`);
        }
        const entries = await readPage(pageIndex, runSliced);
        if (entries.length === 0) {
          break;
        }
        const matches = await runSliced(
          mapInSteps(
            entries,
            () => ROW_COST,
            ({ item, foldedText }) =>
              isMatch(foldedText) && !numberMatchIds.has(item.id) && item,
          ),
        );
        items.push(...compact(matches));
      }
      return { items: items.slice(0, limit), hasMore: items.length > limit };
    };
};
