const OFFSET_MINUTES = { UTC: 0, "Asia/Tokyo": -540, "America/Los_Angeles": 480 };

// A zone that was not taken up would let the same run pass three times.
if (new Date("2027-01-08").getTimezoneOffset() !== OFFSET_MINUTES[process.env.TZ]) {
  throw new Error(`The process is not in the zone ${process.env.TZ}`);
}
