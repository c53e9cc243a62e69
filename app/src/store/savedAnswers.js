// A query's answer as a versioned row, and back.
import {itemsOfRow, removeRow, writeRow} from './savedRows';

export const LIMITS = {
  rows: 150,
  rowChars: 500_000,
  totalChars: 1_500_000,
  pages: 3,
};

// The first release wrote no version.
const FIRST_VERSION = 1;

const versionOf = ({upgrades = []}) => FIRST_VERSION + upgrades.length;

const firstPages = ({pages, pageParams}) => ({
  pages: pages.slice(0, LIMITS.pages),
  pageParams: pageParams.slice(0, LIMITS.pages),
});

export function saveAnswer(key, plan, answer, earlierData) {
  const {endpointName, originalArgs, data, fulfilledTimeStamp} = answer;
  const {longList} = plan;
  let kept = data.pageParams ? firstPages(data) : data;
  if (longList) kept = {...kept, [longList]: undefined};
  const json = JSON.stringify({endpointName, originalArgs, data: kept});
  if (json.length > LIMITS.rowChars) return removeRow(key);
  const savedAt = fulfilledTimeStamp ?? Date.now();
  writeRow(
    {key, json, savedAt, version: versionOf(plan)},
    longList && data[longList],
    longList && earlierData?.[longList],
  );
}

/** The answer in today's shape, or null if the row is damaged or a later release wrote it. */
export function readAnswer(row, plan) {
  const {version = FIRST_VERSION} = row;
  const {longList, upgrades = []} = plan;
  const items = itemsOfRow(row);
  if (!items || version > versionOf(plan)) return null;
  try {
    const {data, ...query} = JSON.parse(row.json);
    const saved = longList ? {...data, [longList]: items} : data;
    return {
      ...query,
      data: upgrades
        .slice(version - FIRST_VERSION)
        .reduce((older, upgrade) => upgrade(older), saved),
      fulfilledTimeStamp: row.savedAt,
    };
  } catch {
    // The server will give it again, and one row must not keep the app from opening.
    return null;
  }
}
