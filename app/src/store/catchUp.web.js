// A closed page cannot catch up.
