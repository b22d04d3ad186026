import { createTaskQueue } from '../../utils/taskQueue';

const ROTATION_LENGTH = 2;
/** Ends the search for writable slots when every read fails. */
const MAX_SLOT_COUNT = 100;

/** Returns the name of the document that owns the slot file `fileName`, or undefined. */
export function getDocumentName(fileName) {
  return fileName.match(/^(.+)\.\d+\.json$/)?.[1];
}

/** The revision is written first, so a truncated slot usually still shows it. */
const getLeadingRevision = (text) => Number(text.match(/^{"revision":(\d+)/)?.[1]);

const isWritable = (slot) => slot.status !== 'unreadable';

/** Returns the two slots to alternate between, newest first. */
function getRotation(slots) {
  return slots
    .filter(isWritable)
    .sort((first, second) => second.revision - first.revision || second.index - first.index)
    .slice(0, ROTATION_LENGTH);
}

/**
 * A JSON value that survives an interrupted write. Writes to "name.json" alternate between the
 * slot files "name.0.json" and "name.1.json", and a read returns the one with the higher revision.
 * A slot that cannot be parsed, or whose value fails `isValid`, is never overwritten: the next
 * free slot replaces it in the rotation.
 */
export function createJsonDocument({ fileStore, path, isValid = () => true }) {
  const runTask = createTaskQueue();
  let rotation = [];

  const getSlotPath = (index) => `${path.replace(/\.json$/, '')}.${index}.json`;

  async function readSlot(index) {
    let text = '';
    try {
      text = await fileStore.readFile(getSlotPath(index));
      if (text === null) {
        return { index, status: 'missing', revision: 0, value: null };
      }
      const { revision, value } = JSON.parse(text);
      if (revision > 0 && isValid(value)) {
        return { index, status: 'readable', revision, value };
      }
      return { index, status: 'unreadable', text };
    } catch {
      // A read error counts as damage: iOS throws for a file that ends inside a UTF-8 sequence.
      return { index, status: 'unreadable', text };
    }
  }

  async function readSlots() {
    const slots = [];
    const isComplete = () =>
      slots.filter(isWritable).length >= ROTATION_LENGTH && slots.at(-1).status === 'missing';
    while (!isComplete() && slots.length < MAX_SLOT_COUNT) {
      slots.push(await readSlot(slots.length));
    }
    rotation = getRotation(slots).map(({ index, revision }) => ({ index, revision }));
    return slots;
  }

  async function inspectSlots() {
    const slots = await readSlots();
    const { value = null, revision = 0 } = getRotation(slots)[0] ?? {};
    const unreadableTexts = slots.filter((slot) => !isWritable(slot)).map((slot) => slot.text);
    const isRolledBack = unreadableTexts.some((text) => getLeadingRevision(text) > revision);
    return { value, unreadableTexts, isRolledBack };
  }

  async function writeSlot(value) {
    if (rotation.length < ROTATION_LENGTH) {
      await readSlots();
    }
    const [newestSlot, olderSlot] = rotation;
    if (!olderSlot) {
      throw new Error(`${path} has no writable slot among ${MAX_SLOT_COUNT}`);
    }
    const revision = newestSlot.revision + 1;
    await fileStore.writeFile(getSlotPath(olderSlot.index), JSON.stringify({ revision, value }));
    rotation = [{ index: olderSlot.index, revision }, newestSlot];
  }

  async function deleteSlots() {
    const slots = await readSlots();
    rotation = [];
    // A read stops at missing slots, so deleting from the end leaves no file out of its reach.
    for (const { index } of slots.reverse()) {
      await fileStore.deleteFile(getSlotPath(index));
    }
  }

  return {
    /** Resolves to the newest readable value, or null. */
    read: async () => (await runTask(inspectSlots)).value,
    /**
     * Resolves to `{ value, unreadableTexts, isRolledBack }`. `isRolledBack` means that a version
     * newer than `value` is unreadable.
     */
    inspect: () => runTask(inspectSlots),
    write: (value) => runTask(() => writeSlot(value)),
    delete: () => runTask(deleteSlots),
  };
}
