// On a phone, firstWords.js has them all.
