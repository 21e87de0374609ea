package mimeparse

import (
	"net/mail"
	"strings"
	"time"
)

// namedZoneOffsets covers the obsolete zones of RFC 5322 section 4.3, which package time reads as UTC.
var namedZoneOffsets = strings.NewReplacer(
	" EST", " -0500", " EDT", " -0400", " CST", " -0600", " CDT", " -0500",
	" MST", " -0700", " MDT", " -0600", " PST", " -0800", " PDT", " -0700", " GMT+", " +", " GMT-", " -",
)

// nonstandardDateLayouts are tried after RFC 5322. A date without a zone is taken as UTC.
var nonstandardDateLayouts = []string{
	"Mon, 2 Jan 2006 15:04:05 -07:00", "Mon, 2 Jan 2006 15:04:05", "Mon 2 Jan 2006 15:04:05 -0700",
	"Mon, 2 January 2006 15:04:05 -0700", "2 Jan 2006 15:04:05", time.ANSIC, time.RubyDate, time.RFC3339,
	"2006-01-02 15:04:05 -0700", time.DateTime,
}

func parseDate(field string) time.Time {
	field, _, _ = strings.Cut(field, "(")
	field = namedZoneOffsets.Replace(cleanLine(field))
	// mail.ParseDate tries dozens of layouts before this one, which nearly all mail uses.
	if date, err := time.Parse("Mon, 2 Jan 2006 15:04:05 -0700", field); err == nil {
		return date
	}
	if date, err := mail.ParseDate(field); err == nil {
		return date
	}
	for _, layout := range nonstandardDateLayouts {
		if date, err := time.Parse(layout, field); err == nil {
			return date
		}
	}
	return time.Time{}
}
