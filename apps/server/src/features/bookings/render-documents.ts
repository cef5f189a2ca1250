import type { BoardingPass, Booking } from '@airline/airline-contract/bookings';
import type { FormerSegment, Segment, TripDocument } from '@airline/domain/trip';
import { walletSerial, walletToken } from './wallet-token.ts';

interface Sources {
  booking: Booking;
  secret: string;
  publicUrl: string;
  segments: Segment[];
  formerSegments: FormerSegment[];
}

function invalidReason(
  pass: BoardingPass,
  { segments, formerSegments }: Sources,
): TripDocument['invalidReason'] {
  const former = formerSegments.find(({ id }) => id === pass.segmentId);
  if (former) return former.outcome === 'replaced' ? 'rebooked' : 'cancelled';
  // News of a cancellation can come before the booking's own, and the pass must not wait for that.
  const held = segments.find(({ id }) => id === pass.segmentId);
  if (held?.flightStatus === 'cancelled' || pass.status === 'void') return 'cancelled';
  return pass.status === 'superseded' ? 'reissued' : null;
}

/** A reissue is for the same segment. After a rebooking it is the new flight from the same airport, or else the slice's first. */
function successorOf(
  pass: BoardingPass,
  validPasses: BoardingPass[],
  sources: Sources,
): BoardingPass | undefined {
  const former = sources.formerSegments.find(({ id }) => id === pass.segmentId);
  const inSlice = sources.segments.filter(({ sliceId }) => sliceId === former?.sliceId);
  const segmentId = former
    ? (inSlice.find(({ origin }) => origin === former.origin) ?? inSlice[0])?.id
    : pass.segmentId;
  return validPasses.find((valid) => valid.passengerId === pass.passengerId && valid.segmentId === segmentId);
}

function renderPasses(sources: Sources): TripDocument[] {
  const { booking, secret, publicUrl } = sources;
  const everySegment = [...sources.segments, ...sources.formerSegments];
  const validPasses = booking.boardingPasses.filter((pass) => !invalidReason(pass, sources));
  return booking.boardingPasses.map((pass) => {
    const reason = invalidReason(pass, sources);
    const serial = walletSerial(booking.id, pass.passengerId, pass.segmentId);
    return {
      id: pass.id,
      passengerId: pass.passengerId,
      segmentId: pass.segmentId,
      kind: 'boarding_pass',
      barcodeData: pass.barcode,
      valid: !reason,
      invalidReason: reason,
      replacedBy: (reason && successorOf(pass, validPasses, sources)?.id) ?? null,
      seatCode: pass.seatCode,
      boardingTime: everySegment.find(({ id }) => id === pass.segmentId)?.boardingTime ?? null,
      fastTrack: pass.fastTrack,
      checkedBags: pass.checkedBags,
      sequenceNumber: pass.sequenceNumber,
      walletSerial: serial,
      walletPassUrl: `${publicUrl}/v1/wallet-passes/${walletToken(booking.id, secret, serial)}`,
      issuedAt: pass.issuedAt,
    };
  });
}

/** One ticket covers all of a passenger's flights, and is filed under the first. */
function renderTickets({ booking, segments, formerSegments }: Sources): TripDocument[] {
  const [first] = [...segments, ...formerSegments];
  const valid = segments.length > 0;
  return booking.tickets.map((ticket) => ({
    id: `ticket-${ticket.number.replace(/\W/g, '')}`,
    passengerId: ticket.passengerId,
    segmentId: first?.id ?? '',
    kind: 'ticket',
    barcodeData: ticket.number,
    valid,
    invalidReason: valid ? null : 'cancelled',
    replacedBy: null,
    seatCode: null,
    boardingTime: null,
    fastTrack: false,
    checkedBags: booking.slices[0]?.fare.checkedBags ?? 0,
    sequenceNumber: null,
    walletSerial: null,
    walletPassUrl: null,
    issuedAt: ticket.issuedAt,
  }));
}

/** Valid passes come first, so that whoever takes the first pass for a passenger gets the right one. */
export function renderDocuments(sources: Sources): TripDocument[] {
  const passes = renderPasses(sources).sort((a, b) => Number(b.valid) - Number(a.valid));
  return [...passes, ...renderTickets(sources)];
}
