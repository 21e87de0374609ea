package encryption

import "crypto/sha256"

// HashToken returns the form in which a random token is stored and looked up. The hash has no key or
// salt, so it does not protect a value that can be guessed.
func HashToken(token string) []byte {
	digest := sha256.Sum256([]byte(token))
	return digest[:]
}
