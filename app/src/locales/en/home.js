export default {
  upcoming: 'Upcoming events',
  tonight: '{{count}} tonight',
  seeAll: 'See all events',
  nextBanner: '{{number}} / {{total}}, next banner',
  ticket: {today: "Today's ticket", used: "Today's ticket · checked in"},
  empty: {
    title: 'No events yet',
    hint: 'New events will appear here as hosts open them.',
  },
  errors: {},
};
