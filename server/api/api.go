// Package api holds the HTTP contract. Edit the files in domains/; openapi.yaml is their bundle.
package api

import _ "embed" // Required by the go:embed directive.

//go:generate go run ./bundle
//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

// Spec is the OpenAPI document.
//
//go:embed openapi.yaml
var Spec []byte
