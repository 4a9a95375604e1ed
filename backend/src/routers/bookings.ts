import { bookingChange, bookingsQuery, newBooking } from '@academy/contract/bookings';
import { book, cancelBooking, listBookings, readBooking } from '../bookings/bookings';
import { route } from '../http/route';

export const bookingRoutes = [
  route(
    'GET /bookings',
    { summary: 'List bookings', admits: 'members', query: bookingsQuery },
    ({ ctx, viewer, query }) => listBookings(ctx, viewer, query),
  ),
  route('GET /bookings/:id', { summary: 'Read a booking', admits: 'members' }, ({ ctx, viewer, params }) =>
    readBooking(ctx, viewer, params.id),
  ),
  route(
    'POST /bookings',
    { summary: 'Book a place, or join the waitlist', admits: 'members', body: newBooking, status: 201 },
    ({ ctx, viewer, body }) => book(ctx, viewer, body),
  ),
  route(
    'PATCH /bookings/:id',
    { summary: 'Cancel a booking', admits: 'members', body: bookingChange },
    ({ ctx, viewer, params }) => cancelBooking(ctx, viewer, params.id),
  ),
];
