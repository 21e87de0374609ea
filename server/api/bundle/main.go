// Command bundle merges domains/*.yaml into openapi.yaml, in the working directory.
package main

import (
	"bytes"
	"fmt"
	"log"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"go.yaml.in/yaml/v3"
)

const (
	corePath = "domains/core.yaml"
	header   = "# Code generated from domains/*.yaml by go generate. DO NOT EDIT.\n"
)

// mergedSections are the keys to which several domains add. Any other repeated key is an error.
var mergedSections = []string{"paths", "components", "schemas", "parameters", "responses"}

func main() {
	if err := writeBundle(); err != nil {
		log.Fatal(err)
	}
}

func writeBundle() error {
	paths, err := filepath.Glob("domains/*.yaml")
	if err != nil {
		return err
	}
	domainPaths := slices.DeleteFunc(paths, func(path string) bool { return filepath.ToSlash(path) == corePath })

	bundle := &yaml.Node{Kind: yaml.MappingNode}
	for _, path := range append([]string{corePath}, domainPaths...) {
		if err := mergeFile(bundle, path); err != nil {
			return fmt.Errorf("%s: %w", path, err)
		}
	}

	output := bytes.NewBufferString(header)
	encoder := yaml.NewEncoder(output)
	encoder.SetIndent(2)
	if err := encoder.Encode(bundle); err != nil {
		return err
	}
	return os.WriteFile("openapi.yaml", output.Bytes(), 0o644)
}

func mergeFile(bundle *yaml.Node, path string) error {
	content, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	var document yaml.Node
	if err := yaml.Unmarshal(content, &document); err != nil {
		return err
	}
	return mergeMapping(bundle, document.Content[0])
}

func mergeMapping(target, source *yaml.Node) error {
	for entry := range slices.Chunk(source.Content, 2) {
		key, value := entry[0].Value, entry[1]
		existing := findValue(target, key)
		switch {
		case existing == nil:
			target.Content = append(target.Content, entry...)
		case slices.Contains(mergedSections, key), strings.HasPrefix(key, "/"): // Domains may share a path.
			if err := mergeMapping(existing, value); err != nil {
				return err
			}
		default:
			return fmt.Errorf("key %q is already defined by another domain", key)
		}
	}
	return nil
}

func findValue(mapping *yaml.Node, key string) *yaml.Node {
	for entry := range slices.Chunk(mapping.Content, 2) {
		if entry[0].Value == key {
			return entry[1]
		}
	}
	return nil
}
