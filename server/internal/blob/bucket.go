package blob

import (
	"bufio"
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"filippo.io/age"
	"github.com/aws/aws-sdk-go-v2/aws"
	v4 "github.com/aws/aws-sdk-go-v2/aws/signer/v4"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/google/uuid"

	"dialpost.example/server/internal/encryption"
)

const (
	responseHeaderTimeout  = 30 * time.Second
	maxIdleConnectionCount = 128
	streamBufferBytes      = 128 << 10
	// writeTimeout is far below GracePeriod, so no write outlives the row that records it.
	writeTimeout = time.Hour
)

// Config holds the object store's settings.
type Config struct {
	Endpoint        string `env:"S3_ENDPOINT,notEmpty"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
	// BufferCount is the number of part buffers that all transfers of one instance share.
	BufferCount uint `env:"TRANSFER_BUFFER_COUNT" envDefault:"32"`
}

// NewClient returns an S3 client for the store that config names.
func NewClient(config Config) *s3.Client {
	return s3.New(s3.Options{
		BaseEndpoint: aws.String(config.Endpoint),
		Region:       config.Region,
		Credentials:  credentials.NewStaticCredentialsProvider(config.AccessKeyID, config.SecretAccessKey, ""),
		UsePathStyle: true,
		HTTPClient: awshttp.NewBuildableClient().WithTransportOptions(func(transport *http.Transport) {
			transport.ResponseHeaderTimeout = responseHeaderTimeout
			transport.MaxIdleConns = maxIdleConnectionCount
			transport.MaxIdleConnsPerHost = maxIdleConnectionCount
		}),
		RequestChecksumCalculation:   aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation:   aws.ResponseChecksumValidationWhenRequired,
		ContinueHeaderThresholdBytes: -1,
	})
}

// bucket encrypts and decrypts single objects, which it names by their IDs.
type bucket struct {
	client  *s3.Client
	name    *string
	keyring *encryption.Keyring
}

func newBucket(config Config, keyring *encryption.Keyring) *bucket {
	return &bucket{client: NewClient(config), name: aws.String(config.Bucket), keyring: keyring}
}

// putBytes sends a seekable body, which lets the SDK retry a failed request.
func (b *bucket) putBytes(ctx context.Context, id uuid.UUID, content []byte) error {
	var ciphertext bytes.Buffer
	ciphertext.Grow(len(content) + len(content)/1024 + 1024)
	if err := encrypt(&ciphertext, bytes.NewReader(content), objectKey{b.keyring, id}); err != nil {
		return err
	}
	return b.put(ctx, id, bytes.NewReader(ciphertext.Bytes()), int64(ciphertext.Len()))
}

// putStream stores sizeBytes of content without buffering it. It stops reading before it returns.
func (b *bucket) putStream(ctx context.Context, id uuid.UUID, content io.Reader, sizeBytes int64) error {
	key := objectKey{b.keyring, id}
	ciphertextSize, err := getCiphertextSize(sizeBytes, key)
	if err != nil {
		return err
	}
	reader, writer := io.Pipe()
	putResult := make(chan error, 1)
	go func() {
		// The SDK sends a bare *io.PipeReader with chunked encoding, which S3 refuses.
		err := b.put(ctx, id, io.NopCloser(reader), ciphertextSize, disableRetries)
		reader.CloseWithError(err)
		putResult <- err
	}()
	// age's chunks are 16 bytes longer than two socket writes, so unbuffered each would need a third.
	output := bufio.NewWriterSize(writer, streamBufferBytes)
	if err = encrypt(output, bufio.NewReaderSize(content, streamBufferBytes), key); err == nil {
		err = output.Flush()
	}
	writer.CloseWithError(err)
	return errors.Join(err, <-putResult)
}

// disableRetries keeps the store's error, which a failure to rewind the stream would replace. The
// client repeats the part instead.
func disableRetries(options *s3.Options) {
	options.Retryer = aws.NopRetryer{}
}

func (b *bucket) put(ctx context.Context, id uuid.UUID, ciphertext io.Reader, sizeBytes int64, options ...func(*s3.Options)) error {
	ctx, cancel := context.WithTimeout(ctx, writeTimeout)
	defer cancel()
	input := &s3.PutObjectInput{Bucket: b.name, Key: aws.String(id.String()), Body: ciphertext, ContentLength: &sizeBytes}
	// age authenticates the content, so the signature needs no second SHA-256 pass.
	unsignedPayload := s3.WithAPIOptions(v4.SwapComputePayloadSHA256ForUnsignedPayloadMiddleware)
	if _, err := b.client.PutObject(ctx, input, append(options, unsignedPayload)...); err != nil {
		return fmt.Errorf("put object %s: %w", id, err)
	}
	return nil
}

func (b *bucket) open(ctx context.Context, id uuid.UUID) (io.ReadCloser, error) {
	output, err := b.client.GetObject(ctx, &s3.GetObjectInput{Bucket: b.name, Key: aws.String(id.String())})
	if err != nil {
		return nil, fmt.Errorf("get object %s: %w", id, err)
	}
	plaintext, err := age.Decrypt(output.Body, objectKey{b.keyring, id})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("decrypt object %s: %w", id, err), output.Body.Close())
	}
	return struct {
		io.Reader
		io.Closer
	}{plaintext, output.Body}, nil
}

func (b *bucket) copyTo(ctx context.Context, destination io.Writer, id uuid.UUID) error {
	plaintext, err := b.open(ctx, id)
	if err != nil {
		return err
	}
	_, err = io.Copy(destination, plaintext)
	if err = errors.Join(err, plaintext.Close()); err != nil {
		return fmt.Errorf("read object %s: %w", id, err)
	}
	return nil
}

// delete succeeds also when the object does not exist.
func (b *bucket) delete(ctx context.Context, id uuid.UUID) error {
	if _, err := b.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: b.name, Key: aws.String(id.String())}); err != nil {
		return fmt.Errorf("delete object %s: %w", id, err)
	}
	return nil
}

func (b *bucket) listKeys(ctx context.Context) (map[string]bool, error) {
	keys := map[string]bool{}
	paginator := s3.NewListObjectsV2Paginator(b.client, &s3.ListObjectsV2Input{Bucket: b.name})
	for paginator.HasMorePages() {
		page, err := paginator.NextPage(ctx)
		if err != nil {
			return nil, fmt.Errorf("list objects: %w", err)
		}
		for _, object := range page.Contents {
			keys[*object.Key] = true
		}
	}
	return keys, nil
}

func (b *bucket) ping(ctx context.Context) error {
	if _, err := b.client.HeadBucket(ctx, &s3.HeadBucketInput{Bucket: b.name}); err != nil {
		return fmt.Errorf("reach bucket %s: %w", *b.name, err)
	}
	return nil
}
