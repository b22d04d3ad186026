import { SECTIONS_PER_BANK } from '../constants/music';
import { memoizeByIdentity } from '../utils/memoize';

const BANK_LABELS = 'ABCDEFGH';
const NO_NOTES = [];

/** Returns the section's position in the song, from 0 (A1) to 63 (H8). */
export function getSectionId({ bank, index }) {
  return bank * SECTIONS_PER_BANK + index;
}

export function getSectionAddress(sectionId) {
  return { bank: Math.floor(sectionId / SECTIONS_PER_BANK), index: sectionId % SECTIONS_PER_BANK };
}

export function getBankLabel(bank) {
  return BANK_LABELS[bank];
}

/** Returns the on-screen name of a section, such as "A2". */
export function getSectionLabel(sectionId) {
  const { bank, index } = getSectionAddress(sectionId);
  return `${getBankLabel(bank)}${index + 1}`;
}

const getSectionsById = memoizeByIdentity(
  (sections) => new Map(sections.map((section) => [getSectionId(section), section]))
);

/** Returns the stored section, or a new empty one of the jam's `gridLength`. */
export function getSection(jam, sectionId) {
  return (
    getSectionsById(jam.sections).get(sectionId) ?? {
      ...getSectionAddress(sectionId),
      lengthSteps: jam.gridLength,
      notes: NO_NOTES,
    }
  );
}

/** Returns true if `section` has a note that plays. Notes past its end are hidden. */
export function isSectionFilled(section) {
  return section.notes.some((note) => note.step < section.lengthSteps);
}

/**
 * Replaces one section with `edit(section)`. `jam.sections` stays sorted by section id and omits
 * sections that equal the empty default.
 */
export function updateSection(jam, sectionId, edit) {
  const section = getSection(jam, sectionId);
  const editedSection = edit(section);
  if (editedSection === section) {
    return jam;
  }
  const isDefault =
    editedSection.notes.length === 0 && editedSection.lengthSteps === jam.gridLength;
  const sections = jam.sections
    .filter((otherSection) => otherSection !== section)
    .concat(isDefault ? [] : editedSection)
    .sort((first, second) => getSectionId(first) - getSectionId(second));
  return { ...jam, sections };
}

/** Shortening hides the notes past the end and lengthening restores them. */
export function setSectionLength(jam, sectionId, lengthSteps) {
  return updateSection(jam, sectionId, (section) =>
    section.lengthSteps === lengthSteps ? section : { ...section, lengthSteps }
  );
}

/** Sets the length of every new and empty section. */
export function setGridLength(jam, gridLength) {
  if (jam.gridLength === gridLength) {
    return jam;
  }
  const sections = jam.sections.filter((section) => section.notes.length > 0);
  return { ...jam, gridLength, sections };
}

export function pasteSection(jam, sectionId, { lengthSteps, notes }) {
  return updateSection(jam, sectionId, (section) => ({ ...section, lengthSteps, notes }));
}

export function clearSection(jam, sectionId) {
  return updateSection(jam, sectionId, (section) =>
    section.notes.length === 0 ? section : { ...section, notes: NO_NOTES }
  );
}
