package mailhtml_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/net/html"

	"dialpost.example/server/internal/mailhtml"
)

const linkAttributes = ` target="_blank" rel="noopener noreferrer"`

var activeContent = map[string]string{
	`<script>run()</script>a`:                                         `a`,
	`<p onclick="run()" id="x" class="y">a</p>`:                       `<p>a</p>`,
	`<a href=" java&#9;script:run()">a</a>`:                           `<a` + linkAttributes + `>a</a>`,
	`<a href="data:text/html,x">a</a>`:                                `<a` + linkAttributes + `>a</a>`,
	`<form action="https://x.example"><input name=a>a</form>`:         `a`,
	`<iframe src="https://x.example">b</iframe>a`:                     `a`,
	`<meta http-equiv=refresh content="0;url=//x.example">a`:          `a`,
	`<link rel=stylesheet href="//x.example/a.css">a`:                 `a`,
	`<style>@import "//x.example/a.css";</style>a`:                    `a`,
	`<svg><image href="//x.example/a.png"/></svg>a`:                   `a`,
	`<video poster="//x.example/a.png">a</video>`:                     `a`,
	`<img src="data:image/svg+xml;base64,AAAA">`:                      `<img/>`,
	`<img src="file:///etc/passwd">`:                                  `<img/>`,
	`<p style="position:fixed;top:0;height:100vh">a</p>`:              `<p>a</p>`,
	`<p style="width:expression(run())">a</p>`:                        `<p>a</p>`,
	`<p style="list-style-image:url(//x.example/a)">a</p>`:            `<p>a</p>`,
	`<p style="background:image-set('//x.example/a' 1x)">a</p>`:       `<p>a</p>`,
	`<body><noscript><p title="</noscript><script>">a</p></noscript>`: `<div><p title="&lt;/noscript&gt;&lt;script&gt;">a</p></div>`,
}

func TestSanitizeRemovesActiveContent(t *testing.T) {
	for source, expected := range activeContent {
		t.Run(source, func(t *testing.T) {
			assert.Equal(t, expected, mailhtml.Sanitize(source).HTML)
		})
	}
}

func TestSanitizeKeepsLayout(t *testing.T) {
	for _, source := range []string{
		`<center><table width="600" cellpadding="0" bgcolor="#eee"><tbody><tr><td align="center" colspan="2">a</td></tr></tbody></table></center>`,
		`<font color="red" face="宋体" size="2">a</font>`,
		`<p style="font-family:微软雅黑, sans-serif;margin:0 auto;color:rgb(1, 2, 3)">a</p>`,
		`<img alt="Logo" width="40" src="data:image/png;base64,AAAA"/>`,
		`<a href="https://x.example/?a=1&amp;b=2"` + linkAttributes + `>a</a>`,
	} {
		t.Run(source, func(t *testing.T) {
			assert.Equal(t, source, mailhtml.Sanitize(source).HTML)
		})
	}
}

func TestSanitizeInlinesStyleSheets(t *testing.T) {
	for name, testCase := range map[string]struct{ css, expected string }{
		"specificity":       {`.x{width:2px} p{width:1px}`, "width:1px;width:2px;margin:0"},
		"important":         {`p{margin:1px !important}`, "margin:0;margin:1px"},
		"descendant":        {`body div > p{width:1px} table p{width:2px}`, "width:1px;margin:0"},
		"phone media query": {`@media only screen and (max-width:600px){p{width:100%}}`, "width:100%;margin:0"},
		"other media":       {`@media (min-width:600px){p{width:1px}} @media print{p{width:2px}}`, "margin:0"},
		"dark scheme":       {`@media (prefers-color-scheme:dark){p{color:#fff}}`, "margin:0"},
		"interaction":       {`p:hover{width:1px}`, "margin:0"},
		"damaged sheet":     {`<!-- } /* x */ p[{width:2px} p{;width:1px;x} -->`, "width:1px;margin:0"},
		"escaped font name": {`p{font-family:\5B8B\4F53}`, "font-family:宋体;margin:0"},
	} {
		t.Run(name, func(t *testing.T) {
			document := mailhtml.Sanitize(`<style>` + testCase.css + `</style><div><p class="x" style="margin:0">a</p></div>`)

			assert.Equal(t, `<div><p style="`+testCase.expected+`">a</p></div>`, document.HTML)
		})
	}
}

func TestSanitizeKeepsBodyColors(t *testing.T) {
	document := mailhtml.Sanitize(`<body bgcolor="000000" text="white" style="margin:0">a</body>`)

	assert.Equal(t, `<div style="background-color:#000000;color:white;margin:0">a</div>`, document.HTML)
}

func TestSanitizeReportsOwnColors(t *testing.T) {
	for source, expected := range map[string]bool{
		`<p style="color:#000">a</p>`:                          true,
		`<style>p{background:#fff}</style><p>a</p>`:            true,
		`<font color="black">a</font>`:                         true,
		`<table bgcolor="white"></table>`:                      true,
		`<p style="font-weight:bold;background:transparent">a`: false,
		`<blockquote style="border-left:1px solid #ccc">a`:     false,
		`<style>.unused{color:red}</style><p>a</p>`:            false,
	} {
		t.Run(source, func(t *testing.T) {
			assert.Equal(t, expected, mailhtml.Sanitize(source).HasOwnColors)
		})
	}
}

var remoteImageForms = []string{
	`<img src="https://remote.example/a.png">`,
	`<IMG SRC=" HTTP://remote.example/a.png">`,
	`<img src="//remote.example/a.png">`,
	`<img srcset="https://remote.example/a.png 1x, https://remote.example/b.png 2x">`,
	`<image src="https://remote.example/a.png">`,
	`<table background="https://remote.example/a.png"></table>`,
	`<body background="https://remote.example/a.png">a`,
	`<p style="background:#fff URL( 'https://remote.example/a(1).png' ) no-repeat">a</p>`,
	`<p style="background-image:\75rl(https://remote.example/a.png)">a</p>`,
	`<style>p{background-image:url(https://remote.example/a.png)}</style><p>a</p>`,
}

func TestSanitizeReportsRemoteImages(t *testing.T) {
	for _, source := range remoteImageForms {
		t.Run(source, func(t *testing.T) {
			assert.True(t, mailhtml.Sanitize(source).HasRemoteImages)
		})
	}
}

func TestRewriteImagesBlocksRemoteImages(t *testing.T) {
	for _, source := range remoteImageForms {
		t.Run(source, func(t *testing.T) {
			actual := mailhtml.RewriteImages(mailhtml.Sanitize(source).HTML, mailhtml.ImageOptions{})

			assert.NotContains(t, actual, "remote.example")
		})
	}
}

func TestRewriteImagesKeepsAllowedRemoteImages(t *testing.T) {
	sanitized := mailhtml.Sanitize(`<img src="https://remote.example/a.png?x=1&y=2">`).HTML

	actual := mailhtml.RewriteImages(sanitized, mailhtml.ImageOptions{AllowRemote: true})

	assert.Equal(t, `<img src="https://remote.example/a.png?x=1&amp;y=2"/>`, actual)
}

func TestRewriteImagesResolvesContentIDs(t *testing.T) {
	sanitized := mailhtml.Sanitize(`<p style="background:url(cid:a%40x)"><img src="CID:a@x"><img src="cid:missing">`).HTML
	urls := map[string]string{"a@x": "data:image/png;base64,AAAA"}

	actual := mailhtml.RewriteImages(sanitized, mailhtml.ImageOptions{
		ResolveContentID: func(contentID string) string { return urls[contentID] },
	})

	assert.Equal(t,
		`<p style="background:url(&#34;data:image/png;base64,AAAA&#34;)"><img src="data:image/png;base64,AAAA"/><img/></p>`, actual)
}

func TestSanitizeListsContentIDs(t *testing.T) {
	document := mailhtml.Sanitize(`<img src="cid:b"><img src="cid:a%40x"><img src="cid:b"> url("cid:text")`)

	assert.Equal(t, []string{"a@x", "b"}, document.ContentIDs)
}

func TestSanitizeKeepsTheTextOfDeeplyNestedMarkup(t *testing.T) {
	document := mailhtml.Sanitize(strings.Repeat("<div>", 5000) + "readable")

	assert.Equal(t, "readable", document.Text)
}

func TestSanitizeDoesNotMultiplyUnclosedFormatting(t *testing.T) {
	source := "<p>"
	for index := range 400 {
		source += fmt.Sprintf("<b title=%d>", index)
	}
	source += strings.Repeat("<p>x", 20_000)

	assert.Less(t, len(mailhtml.Sanitize(source).HTML), 3*len(source))
}

func TestSanitizeReducesMarkupThatParsesInQuadraticTimeToText(t *testing.T) {
	for name, source := range map[string]string{
		"repeated body": strings.Repeat("<body a>", 1000),
		"joined text":   strings.Repeat(strings.Repeat(" ", 80)+"</q>", 20_000),
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, mailhtml.FromText("readable"), mailhtml.Sanitize(source+"<b>readable</b>").HTML)
		})
	}
}

func TestSanitizeBoundsInlinedStyles(t *testing.T) {
	source := "<style>" + strings.Repeat("p{margin:1px}", 4000) + "</style>" + strings.Repeat("<p>x</p>", 20_000)

	assert.Less(t, len(mailhtml.Sanitize(source).HTML), 5<<20)
}

// FuzzSanitize checks that a browser finds no script and no remote resource in blocked output.
func FuzzSanitize(f *testing.F) {
	for source := range activeContent {
		f.Add(source)
	}
	for _, source := range remoteImageForms {
		f.Add(source)
	}
	f.Fuzz(func(t *testing.T, source string) {
		blocked := mailhtml.RewriteImages(mailhtml.Sanitize(source).HTML, mailhtml.ImageOptions{})

		root, err := html.Parse(strings.NewReader(blocked))
		if err != nil {
			return
		}
		for node := range root.Descendants() {
			if node.Type == html.ElementNode {
				requirePassiveElement(t, node)
			}
		}
	})
}

func requirePassiveElement(t *testing.T, element *html.Node) {
	t.Helper()
	require.NotContains(t, []string{"script", "style", "iframe", "object", "svg", "form", "link", "meta"}, element.Data)
	for _, attribute := range element.Attr {
		require.NotRegexp(t, `^(on|srcset|background)`, attribute.Key)
		switch attribute.Key {
		case "src":
			require.Regexp(t, `^(cid:|data:image/)`, attribute.Val)
		case "href":
			require.Regexp(t, `^(?i)(https?://|mailto:|tel:)`, attribute.Val)
		case "style":
			style := strings.NewReplacer(`url("cid:`, "", `url("data:image/`, "").Replace(attribute.Val)
			require.NotRegexp(t, `(?i)url\(|\\`, style)
		}
	}
}
