package mailhtml_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dialpost.example/server/internal/mailhtml"
)

func buildLink(target, label string) string {
	return `<a href="` + target + `"` + linkAttributes + `>` + label + `</a>`
}

func TestFromText(t *testing.T) {
	for text, expected := range map[string]string{
		"a <b> & c\r\nd":                "a &lt;b&gt; &amp; c<br>d",
		"(see https://x.example/a).":    "(see " + buildLink("https://x.example/a", "https://x.example/a") + ").",
		"https://x.example/a_(b)":       buildLink("https://x.example/a_(b)", "https://x.example/a_(b)"),
		"请访问www.x.example查看":            "请访问" + buildLink("https://www.x.example", "www.x.example") + "查看",
		"jo@x.example":                  buildLink("mailto:jo@x.example", "jo@x.example"),
		`https://x.example/"onclick="a`: buildLink("https://x.example/", "https://x.example/") + "&#34;onclick=&#34;a",
		"a\n> b\n>> c\nd":               `a<blockquote type="cite">b<blockquote type="cite">c</blockquote></blockquote>d`,
	} {
		t.Run(text, func(t *testing.T) {
			wrapper := `<div dir="auto" style="white-space:pre-wrap;overflow-wrap:anywhere">`

			assert.Equal(t, wrapper+expected+"</div>", mailhtml.FromText(text))
		})
	}
}

func TestToText(t *testing.T) {
	for markup, expected := range map[string]string{
		"<p>a\n  <b>b</b>c</p><p>d&amp;e<br>f</p>":            "a bc\n\nd&e\nf",
		"<title>t</title><style>p{}</style>a":                 "a",
		"<ol><li>a<ul><li>b</ul><li>c</ol>":                   "1. a\n- b\n2. c",
		"a<blockquote>b<br>c</blockquote>d":                   "a\n> b\n> c\nd",
		"<table><tr><td>a<td>b<tr><td>c</table>":              "a b\nc",
		"<pre>a\n  b</pre>":                                   "a\n  b",
		`<a href="https://x.example/a">Plan</a>`:              "Plan (https://x.example/a)",
		`<a href="https://x.example">https://x.example</a> b`: "https://x.example b",
	} {
		t.Run(markup, func(t *testing.T) {
			assert.Equal(t, expected, mailhtml.ToText(markup))
		})
	}
}
