/** The identifiers of the Standard MIDI File format that the reader and the writer share. */

export const HEADER_CHUNK_ID = 'MThd';
export const TRACK_CHUNK_ID = 'MTrk';

/** The low four bits of a channel message's status hold its channel, from 0. */
export const STATUS = {
  noteOff: 0x80,
  noteOn: 0x90,
  controller: 0xb0,
  programChange: 0xc0,
  channelPressure: 0xd0,
  pitchBend: 0xe0,
  systemExclusive: 0xf0,
  escape: 0xf7,
  meta: 0xff,
};

export const META_TYPE = {
  text: 0x01,
  trackName: 0x03,
  marker: 0x06,
  endOfTrack: 0x2f,
  tempo: 0x51,
  timeSignature: 0x58,
  keySignature: 0x59,
};

export const MAX_DATA_VALUE = 0x7f;
export const MICROSECONDS_PER_MINUTE = 60000000;

/** A text event in this app's exports. It tells the importer that track names are lane names. */
export const EXPORT_SIGNATURE = 'Made with Tonetile';
