package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"dialpost.example/server/api"
	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/ratelimit"
)

const defaultMaxBodyBytes = 1 << 20

var errMalformedRequest = apperror.New(apperror.Invalid, "invalidRequest", "request does not match the OpenAPI document")

// operation is what the contract says about one route.
type operation struct {
	route       *routers.Route
	isPublic    bool
	hasJSONBody bool
	// isTransfer marks an operation that moves file content, whose speed is never capped.
	isTransfer   bool
	maxBodyBytes int64
}

// loadOperations returns the contract's operations by method and Gin path, such as "GET /mails/:id".
var loadOperations = sync.OnceValues(func() (map[string]operation, error) {
	spec, err := openapi3.NewLoader().LoadFromData(api.Spec)
	if err != nil {
		return nil, err
	}
	// enforceContract checks the token itself: the validator would read the whole body first.
	spec.Security = nil

	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]operation{}
	for path, item := range spec.Paths.Map() {
		for method, definition := range item.Operations() {
			entry := operation{
				route:        &routers.Route{Spec: spec, Path: path, PathItem: item, Method: method, Operation: definition},
				isPublic:     definition.Security != nil && len(*definition.Security) == 0,
				hasJSONBody:  definition.RequestBody != nil && definition.RequestBody.Value.Content["application/json"] != nil,
				isTransfer:   definition.Extensions["x-transfer"] == true,
				maxBodyBytes: defaultMaxBodyBytes,
			}
			if limit, ok := definition.Extensions["x-max-body-bytes"].(float64); ok {
				entry.maxBodyBytes = int64(limit)
			}
			operations[method+" "+toGinPath.Replace(path)] = entry
		}
	}
	return operations, nil
})

// enforceContract checks the token and the rate, then the body's size, then the schemas.
func (s *Server) enforceContract(operations map[string]operation) gin.HandlerFunc {
	return func(c *gin.Context) {
		operation := operations[c.Request.Method+" "+c.FullPath()]
		if err := s.admitCaller(c, operation); err != nil {
			writeProblem(c, err)
			return
		}
		if c.Request.ContentLength > operation.maxBodyBytes {
			writeProblem(c, &http.MaxBytesError{Limit: operation.maxBodyBytes})
			return
		}
		if c.Request.Body != http.NoBody {
			c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, operation.maxBodyBytes)
		}
		if err := validateRequest(c, operation); err != nil {
			writeProblem(c, err)
		}
	}
}

func (s *Server) admitCaller(c *gin.Context, operation operation) error {
	if operation.isPublic {
		return s.RequestLimiter.Take(ratelimit.GetNetwork(parseClientIP(c)))
	}
	session, err := s.Auth.Authenticate(c.Request.Context(), getBearerToken(c.Request))
	if err != nil {
		return err
	}
	c.Set(sessionKey, session)
	if operation.isTransfer {
		return nil
	}
	return s.RequestLimiter.Take(session.UserID.String())
}

// getBearerToken also reads the WebSocket subprotocols, since browsers cannot set a header there.
func getBearerToken(request *http.Request) string {
	for _, protocol := range websocket.Subprotocols(request) {
		if token, ok := strings.CutPrefix(protocol, "bearer."); ok {
			return token
		}
	}
	scheme, token, _ := strings.Cut(request.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

func validateRequest(c *gin.Context, operation operation) error {
	pathParameters := make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParameters,
		Route:      operation.route,
		Options:    &openapi3filter.Options{ExcludeRequestBody: !operation.hasJSONBody, KeepValidatedValue: true},
	})
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return tooLarge
	}
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok {
		return apperror.New(apperror.Invalid, errMalformedRequest.Code, describeViolation(requestError))
	}
	return err
}

// describeViolation names the field and the rule. The validator's own text quotes the submitted value.
func describeViolation(err *openapi3filter.RequestError) string {
	location := "body"
	if err.Parameter != nil {
		location = "parameter " + err.Parameter.Name
	}
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return location + " is missing or malformed"
	}
	path := strings.Join(append([]string{location}, schemaError.JSONPointer()...), ".")
	return fmt.Sprintf("%s violates the schema rule %q", path, schemaError.SchemaField)
}
