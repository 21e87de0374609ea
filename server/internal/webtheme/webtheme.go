// Package webtheme gives the server's own pages the app's colours, type and logo.
package webtheme

import (
	_ "embed" // Required by the go:embed directives.
	"html/template"
	"time"
)

// CSS defines the colour variables, the body's type and the .brand and .mono classes.
//
//go:embed theme.css
var CSS string

//go:embed logo.svg
var logo string

// TimeZone is that of the home numbers. A page is rendered without knowing its visitor's.
var TimeZone = time.FixedZone("GMT+8", 8*60*60)

// TemplateFunctions let a template include the theme.
var TemplateFunctions = template.FuncMap{
	"getThemeCSS": func() template.CSS { return template.CSS(CSS) },
	"getLogo":     func() template.HTML { return template.HTML(logo) },
}
