# Ids of units, lessons, words and places that have left the course on purpose, one a line:
#
# - k3x9ab # the word "dollap"
# - place-20
#
# Publishing refuses to drop an id that is not listed here, and to use one that is.
