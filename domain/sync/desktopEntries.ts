import type { DesktopRecords, ReceivedChange } from "@/domain/sync/desktopMerge";
import { findReplacedVersion, listEntries } from "@/domain/sync/replacedVersions";
import { getChangeKey, type LocalChange, type ReplacedVersion } from "@/domain/sync/syncState";
import type { SyncRequest, WireChange } from "@/domain/sync/wireFormat";

/** A phone's request, or "desktop" for the desktop's own edit. */
export type WriteSource = Pick<SyncRequest, "appliedSince"> | "desktop";

interface DesktopWrite {
  /** The records before the write. */
  records: DesktopRecords;
  accepted: DesktopRecords;
  replacedVersions: readonly ReplacedVersion[];
  source: WriteSource;
  convertChange: (change: WireChange) => LocalChange;
}

export interface TrackedWrite {
  accepted: DesktopRecords;
  /** Every unresolved version after the write, oldest first. */
  replacedVersions: ReplacedVersion[];
}

function listEntryIds({ record }: LocalChange): string[] {
  return listEntries(record).map(({ id }) => id);
}

/** Like `findReplacedVersion`, but only the entries of `local` in `entryIds` can count as lost. */
function findLostEntries(local: LocalChange, incoming: LocalChange, entryIds: string[]): ReplacedVersion[] {
  const ignoredIds = new Set(listEntryIds(local).filter((id) => !entryIds.includes(id)));
  const version = findReplacedVersion(local, incoming.record, undefined, ignoredIds);
  return version ? [version] : [];
}

function listUnreceivedEntryIds({ desktopEntries = [] }: ReceivedChange, since?: string | null): string[] {
  const sinceTime = since ? Date.parse(since) : -Infinity;
  return desktopEntries.filter(({ receiptTime }) => receiptTime > sinceTime).map(({ id }) => id);
}

/**
 * Sets `desktopEntries` on each accepted record, and keeps each version whose desktop entries a phone
 * replaced before it had received them. A kept entry that is in its record again is no longer reported.
 */
export function trackDesktopEntries(write: DesktopWrite): TrackedWrite {
  const { records, source, convertChange } = write;
  const accepted = new Map(write.accepted);
  let replacedVersions = [...write.replacedVersions];
  const unresolvedKeys = new Set(replacedVersions.map(({ change }) => getChangeKey(change)));

  for (const [key, received] of write.accepted) {
    const stored = records.get(key);
    if (stored === undefined) continue;
    // A full sync accepts thousands of records, and few of them need the conversions below.
    if (source !== "desktop" && !stored.desktopEntries && !unresolvedKeys.has(key)) continue;

    const local = convertChange(stored.change);
    const incoming = convertChange(received.change);
    const keptVersions = replacedVersions.filter(({ change }) => getChangeKey(change) === key);
    const keptIds = keptVersions.flatMap(({ lostEntryIds }) => lostEntryIds);
    const localIds = listEntryIds(local);
    const desktopEntries = listEntryIds(incoming).flatMap((id) => {
      if (localIds.includes(id)) return stored.desktopEntries?.find((entry) => entry.id === id) ?? [];
      return source === "desktop" || keptIds.includes(id) ? { id, receiptTime: received.receiptTime } : [];
    });
    if (desktopEntries.length > 0) accepted.set(key, { ...received, desktopEntries });

    replacedVersions = replacedVersions.flatMap((version) =>
      keptVersions.includes(version)
        ? findLostEntries(version.change, incoming, version.lostEntryIds)
        : version,
    );
    if (source !== "desktop") {
      replacedVersions.push(
        ...findLostEntries(local, incoming, listUnreceivedEntryIds(stored, source.appliedSince)),
      );
    }
  }
  return { accepted, replacedVersions };
}
